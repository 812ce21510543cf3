import { useNavigation } from '@react-navigation/native';
import type { PlanLimit } from '@tracker/core/library/plan-limits';
import { createStore } from 'zustand/vanilla';

export type PaywallReason = PlanLimit | 'cosmetic' | 'import' | 'settings';

/** The action that waits for the open Paywall. Route parameters cannot hold a function. */
export const blockedActionStore = createStore<{ onUpgrade?: () => void }>(() => ({}));

/** `onUpgrade` runs if Pro is confirmed while the Paywall is open. */
export function useOpenPaywall() {
  const navigation = useNavigation();
  return (reason: PaywallReason, onUpgrade?: () => void) => {
    blockedActionStore.setState({ onUpgrade });
    navigation.navigate('Paywall', { reason });
  };
}
