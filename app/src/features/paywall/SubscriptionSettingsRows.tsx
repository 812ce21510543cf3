import type { Subscription } from '@tracker/core/api/subscriptions';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';
import { useStore } from 'zustand';
import { usePlan } from '../../data/hooks/use-library.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { useManageSubscription } from './use-manage-subscription.ts';
import { useOpenPaywall } from './use-open-paywall.ts';
import { SUBSCRIPTION_REQUEST, usePendingPurchase, usePurchases } from './use-purchases.ts';

function ProPlanRow({
  expiresAt,
  subscription,
}: {
  expiresAt: number;
  subscription?: Subscription | null;
}) {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(expiresAt);

  function describePlan(): string {
    if (!subscription) return t('paywall.status.paidUntil', { date });
    if (subscription.isInBillingRetry || !subscription.willRenew) {
      return t('paywall.status.ends', { date });
    }
    if (subscription.isTrial) return t('paywall.status.trial', { date });
    const period = t(`paywall.periods.${subscription.billingPeriod}`);
    return t('paywall.status.renews', { period, date });
  }

  return <ListRow icon={Crown} title={t('paywall.status.pro')} description={describePlan()} />;
}

function FreePlanRow() {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const pendingPurchase = usePendingPurchase();
  return (
    <ListRow
      icon={Crown}
      title={t(pendingPurchase ? 'paywall.pending.title' : 'paywall.title')}
      description={t(
        pendingPurchase ? `paywall.pending.${pendingPurchase.awaiting}` : 'paywall.status.free',
      )}
      onPress={() => openPaywall('settings')}
    />
  );
}

export function SubscriptionSettingsRows() {
  const { t } = useTranslation();
  const { api, library, services } = useRuntime();
  const isPro = usePlan() === 'pro';
  const expiresAt = useStore(library.checkpointStore, ({ proExpiresAt }) => proExpiresAt);
  const { data, mutate } = useSWR(['subscription', expiresAt], () =>
    api.sendRequest(SUBSCRIPTION_REQUEST),
  );
  const hasBillingProblem = data?.subscription?.isInBillingRetry;
  const manageSubscription = useManageSubscription(() => void mutate());
  const { isBusy, restorePurchases } = usePurchases();
  return (
    <>
      {isPro && expiresAt !== null ? (
        <ProPlanRow expiresAt={expiresAt} subscription={data?.subscription} />
      ) : (
        <FreePlanRow />
      )}
      {(isPro || hasBillingProblem) && (
        <ListRow
          icon={CreditCard}
          title={t('paywall.manage')}
          description={t(
            hasBillingProblem ? 'paywall.status.billingProblem' : 'paywall.manageHint',
          )}
          onPress={manageSubscription}
        />
      )}
      {services.purchaseStore.isAvailable && (
        <ListRow
          icon={RotateCcw}
          title={t('paywall.restore')}
          onPress={restorePurchases}
          disabled={isBusy}
          accessory={null}
        />
      )}
    </>
  );
}
