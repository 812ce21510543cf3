import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function ContinueScreen() {
  return (
    <Screen title="Continue" isTab>
      {null}
    </Screen>
  );
}
