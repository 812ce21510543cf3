import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function CreditsScreen() {
  return <Screen title="Credits">{null}</Screen>;
}
