import type { Title } from '@tracker/core/cosmetics/titles';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { ON_TIER_COLOR, TIER_COLORS, TITLE_ICONS } from './title-styles.ts';

export function TitleBadge({ title }: { title: Title }) {
  const { t } = useTranslation();
  const Glyph = TITLE_ICONS[title.id];
  const { light, base } = TIER_COLORS[title.tier];
  return (
    <LinearGradient colors={[light, base]} style={styles.badge}>
      <View aria-hidden>
        <Glyph size={14} color={ON_TIER_COLOR} strokeWidth={2.5} />
      </View>
      <Text variant="badge" style={styles.name}>
        {t(`cosmetics.titleNames.${title.id}`)}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  name: { flexShrink: 1, color: ON_TIER_COLOR },
});
