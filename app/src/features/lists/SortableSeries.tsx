import { moveSeriesInList } from '@tracker/core/lists/actions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { playTapHaptic } from '../../platform/haptics.ts';
import { Button } from '../../ui/Button.tsx';
import { SPACING } from '../../ui/theme.ts';
import { ListSeriesRow } from './ListSeriesRow.tsx';
import { SeriesOptionsSheet } from './SeriesOptionsSheet.tsx';

// Sortable.Grid mounts every row that it is given, so a long list is shown in pages.
const PAGE_SIZE = 50;

interface SortableSeriesProps {
  listId: string;
  seriesIds: readonly string[];
  isReadOnly: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function SortableSeries({ listId, seriesIds, isReadOnly, scrollRef }: SortableSeriesProps) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [optionsSeriesId, setOptionsSeriesId] = useState<string | null>(null);
  const [failureCount, setFailureCount] = useState(0);
  const savePosition = async (seriesId: string, index: number) => {
    const outcome = await runAction(moveSeriesInList(listId, seriesId, index));
    if (outcome !== 'committed') setFailureCount(failureCount + 1);
  };
  return (
    <>
      <Sortable.Grid
        // A remount discards the dropped order when it could not be saved.
        key={failureCount}
        data={seriesIds.slice(0, visibleCount)}
        keyExtractor={(seriesId) => seriesId}
        renderItem={({ item, index }) => (
          <ListSeriesRow
            seriesId={item}
            index={index}
            isReadOnly={isReadOnly}
            onOpenOptions={setOptionsSeriesId}
          />
        )}
        rowGap={SPACING.sm}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        scrollableRef={scrollRef}
        onDragStart={playTapHaptic}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) void savePosition(key, toIndex);
        }}
      />
      {seriesIds.length > visibleCount && (
        <Button
          label={t('lists.series.showMore')}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {optionsSeriesId && (
        <SeriesOptionsSheet
          listId={listId}
          seriesId={optionsSeriesId}
          seriesIds={seriesIds}
          onClose={() => setOptionsSeriesId(null)}
        />
      )}
    </>
  );
}
