import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { OfferOption } from './OfferOption.tsx';
import type { Offer } from './offers.ts';
import { usePurchases } from './use-purchases.ts';

export function OfferPicker({ offers }: { offers: [Offer, ...Offer[]] }) {
  const { t } = useTranslation();
  const { isBusy, buyProduct } = usePurchases();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedOffer = offers.find(({ id }) => id === selectedId) ?? offers[0];
  const { billingPeriod, displayPrice, trialDayCount } = selectedOffer;
  const price = `${displayPrice} ${t(`paywall.perPeriod.${billingPeriod}`)}`;
  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.planChoice')} style={styles.options}>
        {offers.map((offer) => (
          <OfferOption
            key={offer.id}
            offer={offer}
            isSelected={offer === selectedOffer}
            onPress={() => setSelectedId(offer.id)}
          />
        ))}
      </View>
      <Button
        label={t(trialDayCount ? 'paywall.startTrial' : 'paywall.subscribe')}
        isLoading={isBusy}
        onPress={() => buyProduct(selectedOffer.id)}
        style={styles.buyButton}
      />
      <View style={styles.terms}>
        <Text variant="label" align="center">
          {trialDayCount ? t('paywall.trialTerms', { dayCount: trialDayCount, price }) : price}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('paywall.renewalTerms')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  buyButton: { minHeight: 56 },
  terms: { gap: SPACING.xs },
});
