import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Pin from 'lucide-react-native/icons/pin';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { SPACING } from '../../ui/theme.ts';
import { useTabColumnCount } from '../../ui/use-tab-column-count.ts';
import { BackFromHiatusRow } from '../hiatus/BackFromHiatusRow.tsx';
import { SHELF_ITEM_WIDTH, ShelfItem, useShelfItemHeight } from './items/ShelfItem.tsx';
import type { LayoutProps } from './layout-props.ts';
import { Ledge, LEDGE_ITEM_GAP } from './Ledge.tsx';
import { PinGrid } from './PinGrid.tsx';
import { SectionLabel } from './SectionLabel.tsx';

const MIN_ITEMS_PER_LEDGE = 6;

function splitIntoChunks(ids: readonly string[], chunkSize: number): string[][] {
  return Array.from({ length: Math.ceil(ids.length / chunkSize) }, (_, index) =>
    ids.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function PinnedLedge({ draggableIds, handlers }: Omit<LayoutProps, 'listIds'>) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const rowHeight = useShelfItemHeight();
  return (
    <Ledge scrollRef={scrollRef}>
      <PinGrid
        pinnedIds={draggableIds}
        Item={ShelfItem}
        handlers={handlers}
        gap={LEDGE_ITEM_GAP}
        arrangement={{ rows: 1, rowHeight }}
        scrollableRef={scrollRef}
      />
    </Ledge>
  );
}

export function ShelfLayout({ draggableIds, listIds, handlers }: LayoutProps) {
  const { t } = useTranslation();
  const visibleCount = useTabColumnCount(SHELF_ITEM_WIDTH + LEDGE_ITEM_GAP);
  const listRef = useRef<FlashListRef<string[]>>(null);
  useScrollToTop(listRef);

  const header = (
    <>
      <BackFromHiatusRow />
      {draggableIds.length > 0 && (
        <>
          <SectionLabel title={t('continueTab.pinned')} icon={Pin} style={styles.label} />
          <PinnedLedge draggableIds={draggableIds} handlers={handlers} />
          {listIds.length > 0 && (
            <SectionLabel title={t('continueTab.others')} style={styles.label} />
          )}
        </>
      )}
    </>
  );

  return (
    <FlashList
      ref={listRef}
      data={splitIntoChunks(listIds, Math.max(MIN_ITEMS_PER_LEDGE, visibleCount))}
      renderItem={({ item: ids, index }) => (
        // The key stops a recycled row from inheriting another row's scroll offset.
        <Ledge key={index}>
          {ids.map((seriesId) => (
            <ShelfItem key={seriesId} seriesId={seriesId} handlers={handlers} />
          ))}
        </Ledge>
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: SPACING.lg } });
