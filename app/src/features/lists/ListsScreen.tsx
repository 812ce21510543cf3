import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function ListsScreen() {
  return <Screen title="Lists">{null}</Screen>;
}
