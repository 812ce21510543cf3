import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function PaywallScreen() {
  return <Screen title="Paywall">{null}</Screen>;
}
