import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Chip } from '../../ui/Chip.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import type { PreviewTab, PreviewTabName } from './preview-tabs.ts';

interface PreviewTabBarProps {
  tabs: readonly PreviewTab[];
  activeName: PreviewTabName;
  onSelect: (name: PreviewTabName) => void;
}

/** The tabs wrap and do not scroll, so that the count of refused rows is never out of sight. */
export function PreviewTabBar({ tabs, activeName, onSelect }: PreviewTabBarProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.bar}>
      <View role="tablist" aria-label={t('importExport.preview.tabs')} style={styles.tabs}>
        {tabs.map(({ name, items }) => (
          <Chip
            key={name}
            role="tab"
            label={t(`importExport.tab.${name}.label`)}
            count={formatNumber(items.length)}
            isSelected={name === activeName}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        {t(`importExport.tab.${activeName}.hint`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
