import type { Suggestion } from '@tracker/core/import/match-rows';
import { createSeriesDisplay } from '@tracker/core/library/series-display';
import { isCustomSeriesId } from '@tracker/core/sync/values';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSeries } from '../../data/hooks/use-series.ts';
import { Card } from '../../ui/Card.tsx';
import { Cover, COVER_ASPECT_RATIO } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { AssignedRowProps } from './PreviewRows.tsx';
import { RowFacts } from './RowFacts.tsx';

interface OptionState {
  isSelected: boolean;
  onPress: () => void;
}

interface OptionTileProps extends OptionState {
  title: string;
  detail: string;
  children: ReactNode;
}

function OptionTile({ title, detail, isSelected, onPress, children }: OptionTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={detail ? `${title}, ${detail}` : title}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        {children}
        {isSelected && (
          <View style={styles.check}>
            <Icon icon={Check} size={14} color="background" />
          </View>
        )}
      </View>
      <Text variant="badge" numberOfLines={2} style={styles.tileText}>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.tileText}>
        {detail}
      </Text>
    </Touchable>
  );
}

function SeriesTile({ seriesId, ...optionState }: OptionState & { seriesId: string }) {
  const { t } = useTranslation();
  const series = useSeries(seriesId);
  const display = createSeriesDisplay(seriesId, { series });
  const facts = [
    series && t(`common.seriesType.${series.type}`),
    series?.year,
    series?.latestChapter && t('importExport.row.chapterCount', { total: series.latestChapter }),
  ];
  return (
    <OptionTile
      title={display.title || t('common.loading')}
      detail={facts.filter(Boolean).join(', ')}
      {...optionState}
    >
      <Cover series={display} />
    </OptionTile>
  );
}

/** Asks which series a row means. Until the reader answers, the row is a custom series. */
export function ReviewCard({
  assigned,
  suggestions,
  onChoose,
  onSearch,
}: AssignedRowProps & { suggestions: readonly Suggestion[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { row, seriesId, index } = assigned;
  const isCustom = isCustomSeriesId(seriesId);
  const suggestedIds = suggestions.map(({ series }) => series.id);
  const optionIds =
    isCustom || suggestedIds.includes(seriesId) ? suggestedIds : [seriesId, ...suggestedIds];
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {row.title}
          </Text>
          <RowFacts row={row} />
        </View>
        <IconButton
          icon={Search}
          label={t('importExport.row.search', { title: row.title })}
          onPress={onSearch}
        />
      </View>
      {/* The key resets the scroll offset when the list recycles this card. */}
      <ScrollView key={index} horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={row.title} style={styles.options}>
          <OptionTile
            title={t('importExport.row.none')}
            detail={t('importExport.row.keepCustom')}
            isSelected={isCustom}
            onPress={() => onChoose(null)}
          >
            <View style={styles.blankCover}>
              <Icon icon={PenLine} size={24} color="textMuted" />
            </View>
          </OptionTile>
          {optionIds.map((id) => (
            <SeriesTile
              key={id}
              seriesId={id}
              isSelected={id === seriesId}
              onPress={() => onChoose(id)}
            />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  heading: { flex: 1, gap: 2 },
  options: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  tile: { width: 100, gap: 2 },
  tileText: { paddingHorizontal: SPACING.xs },
  frame: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.lg },
  selectedFrame: { borderColor: colors.text },
  check: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.text,
  },
  blankCover: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceRaised,
  },
}));
