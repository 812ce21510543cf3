import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan } from '../../data/hooks/use-library.ts';
import { playSuccessHaptic } from '../../platform/haptics.ts';
import { showToast } from '../../ui/toast.tsx';
import { blockedActionStore } from './use-open-paywall.ts';

/** Once the plan becomes Pro, closes the Paywall and runs the action that it blocked. */
export function useCloseOnUpgrade(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const plan = usePlan();
  const [initialPlan] = useState(plan);
  const shouldClose = isFocused && initialPlan === 'free' && plan === 'pro';

  const closePaywall = useEffectEvent(() => {
    const { onUpgrade } = blockedActionStore.getState();
    navigation.goBack();
    playSuccessHaptic();
    showToast(t('paywall.welcome'));
    onUpgrade?.();
  });
  useEffect(() => {
    if (shouldClose) closePaywall();
  }, [shouldClose]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => blockedActionStore.setState({}, true)),
    [navigation],
  );
}
