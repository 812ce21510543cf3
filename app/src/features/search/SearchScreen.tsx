import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function SearchScreen() {
  return <Screen title="Search">{null}</Screen>;
}
