import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { useTabColumnCount } from '../../ui/use-tab-column-count.ts';
import { BackFromHiatusRow } from '../hiatus/BackFromHiatusRow.tsx';
import { CardItem } from './items/CardItem.tsx';
import { MosaicItem } from './items/MosaicItem.tsx';
import type { LayoutProps } from './layout-props.ts';
import { PinGrid } from './PinGrid.tsx';
import { SectionLabel } from './SectionLabel.tsx';

const GRIDS = {
  mosaic: { Item: MosaicItem, gap: SPACING.sm, columnWidth: 108, wideColumnWidth: 140 },
  cards: { Item: CardItem, gap: SPACING.md, columnWidth: 340, wideColumnWidth: 340 },
};

export function GridLayout({
  variant,
  draggableIds,
  listIds,
  handlers,
}: LayoutProps & { variant: keyof typeof GRIDS }) {
  const { t } = useTranslation();
  const { Item, gap, columnWidth, wideColumnWidth } = GRIDS[variant];
  const columnCount = useTabColumnCount(useIsWideLayout() ? wideColumnWidth : columnWidth);
  const listRef = useAnimatedRef<FlashListRef<string>>();
  useScrollToTop(listRef);
  const listPadding = SPACING.lg - gap / 2;

  const header = (
    <View style={{ marginHorizontal: -listPadding }}>
      <BackFromHiatusRow />
      {draggableIds.length > 0 && (
        <View style={{ paddingHorizontal: SPACING.lg }}>
          <SectionLabel title={t('continueTab.pinned')} icon={Pin} />
          <PinGrid
            pinnedIds={draggableIds}
            Item={Item}
            handlers={handlers}
            gap={gap}
            arrangement={{ columns: columnCount }}
            scrollableRef={listRef}
          />
          {listIds.length > 0 && (
            <SectionLabel
              title={t('continueTab.others')}
              style={{ marginTop: SPACING.md, marginBottom: -gap / 2 }}
            />
          )}
        </View>
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={listIds}
      numColumns={columnCount}
      keyExtractor={(seriesId) => seriesId}
      renderItem={({ item }) => (
        <View style={{ padding: gap / 2 }}>
          <Item seriesId={item} handlers={handlers} />
        </View>
      )}
      ListHeaderComponent={header}
      // A dragged pin passes over the list.
      ListHeaderComponentStyle={{ zIndex: 1 }}
      // After a new sort the list must not follow the item that was at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: listPadding, paddingBottom: SPACING.xl }}
    />
  );
}
