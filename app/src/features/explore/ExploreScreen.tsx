import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function ExploreScreen() {
  return (
    <Screen title="Explore" isTab>
      {null}
    </Screen>
  );
}
