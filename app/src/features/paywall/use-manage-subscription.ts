import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { showErrorToast } from '../../ui/toast.tsx';

const APPLE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

/** Opens Apple's page for changing or cancelling the plan; an app cannot cancel by itself. */
export function useManageSubscription(onReturn?: () => void): () => void {
  const { t } = useTranslation();
  const { purchaseStore } = useRuntime().services;
  return () => {
    const request = purchaseStore.isAvailable
      ? purchaseStore.showManageSubscriptions()
      : Linking.openURL(APPLE_SUBSCRIPTIONS_URL);
    request.then(onReturn, () => showErrorToast(t('paywall.manageFailed')));
  };
}
