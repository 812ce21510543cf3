import type { HistoryItem } from '@tracker/core/library/reading-history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { useReadingHistory } from './use-reading-history.ts';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 30;

function HistoryRow({ item: { from, to, source, localDay } }: { item: HistoryItem }) {
  const { t } = useTranslation();
  const { formatChapter, formatDate } = useFormatters();
  const styles = useStyles();

  const describeChange = () => {
    const chapter = formatChapter(to);
    const firstChapter = Math.floor(from) + 1;
    if (source !== 'tap') return t(`series.history.${source}`, { chapter });
    if (to < from) return t('series.history.back', { chapter });
    if (to <= firstChapter) return t('series.history.readOne', { chapter });
    return t('series.history.readRange', { first: formatChapter(firstChapter), last: chapter });
  };

  return (
    <View style={styles.row}>
      <View style={[styles.marker, source === 'tap' && to > from && styles.readMarker]} />
      <Text variant="label" style={styles.change}>
        {describeChange()}
      </Text>
      <Text variant="caption" color="textMuted">
        {/* Without a time of day the string would be parsed as UTC. */}
        {formatDate(new Date(`${localDay}T12:00:00`))}
      </Text>
    </View>
  );
}

export function HistorySection({ seriesId }: { seriesId: string }) {
  const { t } = useTranslation();
  const items = useReadingHistory(seriesId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={t('series.history.title')}>
      <Card>
        {items.slice(0, rowCount).map((item) => (
          <HistoryRow key={item.id} item={item} />
        ))}
        {items.length > rowCount && (
          <Button
            label={t('series.history.showMore')}
            variant="secondary"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  marker: { width: 8, height: 8, borderRadius: 2, backgroundColor: colors.border },
  readMarker: { backgroundColor: colors.accent },
  change: { flex: 1 },
}));
