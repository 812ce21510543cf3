import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function ProfileScreen() {
  return (
    <Screen title="Profile" isTab>
      {null}
    </Screen>
  );
}
