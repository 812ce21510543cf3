import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
