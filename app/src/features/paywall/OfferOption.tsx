import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { Offer } from './offers.ts';

interface OfferOptionProps {
  offer: Offer;
  isSelected: boolean;
  onPress: () => void;
}

export function OfferOption({ offer, isSelected, onPress }: OfferOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { billingPeriod, displayPrice, savingPercent, trialDayCount } = offer;
  const name = t(`paywall.periods.${billingPeriod}`);
  const period = t(`paywall.perPeriod.${billingPeriod}`);
  const trial = trialDayCount ? t('paywall.trialBadge', { dayCount: trialDayCount }) : null;
  const saving = savingPercent ? t('paywall.saving', { percent: savingPercent }) : null;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, `${displayPrice} ${period}`, trial, saving].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'text' : 'textMuted'} />
      <View style={styles.summary}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong">{name}</Text>
          {saving && (
            <Text variant="badge" color="success">
              {saving}
            </Text>
          )}
        </View>
        {trial && <Badge label={trial} tone="tinted" />}
      </View>
      <View>
        <Text variant="heading" align="right">
          {displayPrice}
        </Text>
        <Text variant="caption" color="textMuted" align="right">
          {period}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 72,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text },
  summary: { flex: 1, gap: SPACING.xs },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
}));
