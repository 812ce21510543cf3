import { subscriptionStatusSchema } from '@tracker/core/api/subscriptions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan } from '../../data/hooks/use-library.ts';
import { usePreference } from '../../data/hooks/use-preference.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { showErrorToast, showToast } from '../../ui/toast.tsx';
import { createPurchaseManager, PENDING_PURCHASE } from './purchases.ts';

export const SUBSCRIPTION_REQUEST = { path: '/v1/subscription', schema: subscriptionStatusSchema };

/** A renewal that awaits its upload is not reported while Pro is active. */
export function usePendingPurchase() {
  const [pendingPurchase] = usePreference(PENDING_PURCHASE);
  return usePlan() === 'free' ? pendingPurchase : null;
}

export function usePurchases() {
  const { t } = useTranslation();
  const manager = createPurchaseManager(useRuntime());
  const [isBusy, setIsBusy] = useState(false);

  function runTask(task: () => Promise<void>, failureMessage: string): void {
    setIsBusy(true);
    task()
      .catch(() => showErrorToast(failureMessage))
      .finally(() => setIsBusy(false));
  }

  return {
    isBusy,
    buyProduct: (productId: string) =>
      runTask(() => manager.buyProduct(productId), t('paywall.purchaseFailed')),
    retryVerification: () => runTask(manager.reconcilePurchases, t('common.requestFailed.offline')),
    restorePurchases: () =>
      runTask(async () => {
        const isRestored = await manager.restorePurchases();
        showToast(t(isRestored ? 'paywall.restored' : 'paywall.nothingToRestore'));
      }, t('paywall.restoreFailed')),
  };
}
