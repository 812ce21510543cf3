import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function LibraryScreen() {
  return (
    <Screen title="Library" isTab>
      {null}
    </Screen>
  );
}
