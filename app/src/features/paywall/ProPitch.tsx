import { FREE_PLAN_LIMITS } from '@tracker/core/limits';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { ProArtwork } from './ProArtwork.tsx';
import type { PaywallReason } from './use-open-paywall.ts';

// In a shorter window the artwork would push the purchase button out of view.
const MIN_ARTWORK_WINDOW_HEIGHT = 700;

const BENEFITS = [
  { name: 'reading', icon: InfinityIcon },
  { name: 'lists', icon: ListOrdered },
  { name: 'cosmetics', icon: Sparkles },
] as const;

export function ProPitch({ reason }: { reason: PaywallReason }) {
  const { t } = useTranslation();
  const hasArtwork = useWindowDimensions().height >= MIN_ARTWORK_WINDOW_HEIGHT;
  // A deep link can name any reason, so the second key is the fallback.
  const explanation = t(
    [`paywall.reasons.${reason}`, 'paywall.reasons.settings'],
    FREE_PLAN_LIMITS,
  );
  return (
    <>
      {hasArtwork && <ProArtwork />}
      <View>
        <Text variant="hero" role="heading" aria-level={1}>
          {t('paywall.title')}
        </Text>
        <Text color="textMuted">{explanation}</Text>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <Icon icon={icon} color="accent" />
            <Text variant="bodyStrong" style={styles.benefitLabel}>
              {t(`paywall.benefits.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitLabel: { flex: 1 },
});
