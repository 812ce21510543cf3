import { useNavigation } from '@react-navigation/native';
import type { PlanLimit } from '@tracker/core/library/plan-limits';

export type PaywallReason = PlanLimit | 'cosmetic' | 'import' | 'settings';

// SCAFFOLD: onUpgrade must run once Pro is confirmed.
export function useOpenPaywall() {
  const navigation = useNavigation();
  return (reason: PaywallReason, _onUpgrade?: () => void) => {
    navigation.navigate('Paywall', { reason });
  };
}
