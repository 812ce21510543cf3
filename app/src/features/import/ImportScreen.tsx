import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function ImportScreen() {
  return <Screen title="Import">{null}</Screen>;
}
