import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';

const SOURCES = [
  { source: 'myanimelist', fileType: 'XML' },
  { source: 'mihon', fileType: 'BK' },
  { source: 'anilist', fileType: 'JSON' },
  { source: 'comick', fileType: 'CSV' },
  { source: 'kenmei', fileType: 'CSV' },
  { source: 'mangaupdates', fileType: 'TXT' },
  { source: 'csv', fileType: 'CSV' },
  { source: 'backup', fileType: 'JSON' },
] as const;

/** Which file to bring from each app. */
export function SourceGuide() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t('importExport.start.sources')}>
      <Card>
        {SOURCES.map(({ source, fileType }) => (
          <View key={source} style={styles.row}>
            <View aria-hidden style={styles.file}>
              <Text variant="badge" color="textMuted" allowFontScaling={false}>
                {fileType}
              </Text>
            </View>
            <View style={styles.text}>
              <Text variant="label">{t(`importExport.source.${source}`)}</Text>
              <Text variant="caption" color="textMuted">
                {t(`importExport.sourceHint.${source}`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  file: {
    width: 44,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1 },
}));
