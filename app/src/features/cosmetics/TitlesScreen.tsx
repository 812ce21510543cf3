import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function TitlesScreen() {
  return <Screen title="Titles">{null}</Screen>;
}
