import { movePin } from '@tracker/core/library/actions/pins';
import { useState, type ComponentType } from 'react';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridProps,
} from 'react-native-sortables';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { playTapHaptic } from '../../platform/haptics.ts';
import { DRAG_DELAY_MS, type ItemHandlers, type ItemProps } from './items/item-props.ts';

interface PinGridProps {
  pinnedIds: string[];
  Item: ComponentType<ItemProps>;
  handlers: ItemHandlers;
  gap: number;
  arrangement: { columns: number } | { rows: 1; rowHeight: number };
  scrollableRef: SortableGridProps<string>['scrollableRef'];
}

/** A long press picks an item up. Moving it reorders; releasing it in position opens its menu. */
export function PinGrid({
  pinnedIds,
  Item,
  handlers,
  gap,
  arrangement,
  scrollableRef,
}: PinGridProps) {
  const runAction = useLibraryAction();
  const [failureCount, setFailureCount] = useState(0);
  const savePosition = async (seriesId: string, index: number) => {
    if ((await runAction(movePin(seriesId, index))) === 'failed') setFailureCount(failureCount + 1);
  };
  const handleDragEnd = ({ key, fromIndex, toIndex }: SortableGridDragEndParams<string>) => {
    if (fromIndex === toIndex) handlers.onOpenMenu(key);
    else void savePosition(key, toIndex);
  };
  return (
    <Sortable.Grid
      // The grid keeps its own order, so it is remounted when that order could not be saved.
      key={failureCount}
      {...arrangement}
      data={pinnedIds}
      renderItem={({ item }) => <Item seriesId={item} handlers={handlers} isDraggable />}
      rowGap={gap}
      columnGap={gap}
      customHandle
      dragActivationDelay={DRAG_DELAY_MS}
      activeItemScale={1.04}
      enableActiveItemSnap={false}
      scrollableRef={scrollableRef}
      autoScrollDirection={'rows' in arrangement ? 'horizontal' : 'vertical'}
      onDragStart={playTapHaptic}
      onDragEnd={handleDragEnd}
    />
  );
}
