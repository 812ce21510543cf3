import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function ListEditorScreen() {
  return <Screen title="ListEditor">{null}</Screen>;
}
