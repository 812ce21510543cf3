import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlan } from '../../data/hooks/use-library.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { OfferPicker } from './OfferPicker.tsx';
import { useOffers } from './use-offers.ts';
import { usePendingPurchase, usePurchases } from './use-purchases.ts';

function Offers() {
  const { t } = useTranslation();
  const { status, reloadOffers } = useOffers();
  if (status.state === 'ready') return <OfferPicker offers={status.offers} />;
  if (status.state === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeletons}>
        <Skeleton style={styles.skeleton} />
        <Skeleton style={styles.skeleton} />
      </View>
    );
  }
  return (
    <>
      <Notice
        icon={Info}
        title={t(`paywall.unavailable.${status.state}.title`)}
        message={t(`paywall.unavailable.${status.state}.message`)}
      />
      {status.state === 'failed' && <Button label={t('common.retry')} onPress={reloadOffers} />}
    </>
  );
}

/** The offers, or the reason why there is nothing to buy. */
export function Checkout() {
  const { t } = useTranslation();
  const plan = usePlan();
  const awaiting = usePendingPurchase()?.awaiting;
  const { isBusy, retryVerification } = usePurchases();
  if (plan === 'pro') return <Notice icon={Crown} tone="success" title={t('paywall.status.pro')} />;
  return (
    <>
      {awaiting && (
        <Notice
          icon={Hourglass}
          title={t('paywall.pending.title')}
          message={t(`paywall.pending.${awaiting}`)}
        />
      )}
      {awaiting === 'verification' ? (
        <Button label={t('paywall.checkAgain')} isLoading={isBusy} onPress={retryVerification} />
      ) : (
        <Offers />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.sm },
  skeleton: { height: 72, borderRadius: RADIUS.lg },
});
