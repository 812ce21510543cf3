import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function ShareTopFiveScreen() {
  return <Screen title="ShareTopFive">{null}</Screen>;
}
