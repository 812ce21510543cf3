import { moveSeriesInList, removeSeriesFromList } from '@tracker/core/lists/actions';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ListX from 'lucide-react-native/icons/list-x';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { useTitledSeries } from '../series/use-titled-series.ts';

interface SeriesOptionsSheetProps {
  listId: string;
  seriesId: string;
  seriesIds: readonly string[];
  onClose: () => void;
}

export function SeriesOptionsSheet({
  listId,
  seriesId,
  seriesIds,
  onClose,
}: SeriesOptionsSheetProps) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const { title } = useTitledSeries(seriesId);
  const index = seriesIds.indexOf(seriesId);
  const moves = [
    { name: 'moveToTop', icon: ArrowUpToLine, toIndex: 0 },
    { name: 'moveUp', icon: ArrowUp, toIndex: Math.max(index - 1, 0) },
    { name: 'moveDown', icon: ArrowDown, toIndex: Math.min(index + 1, seriesIds.length - 1) },
  ] as const;

  function moveSeries(toIndex: number): void {
    onClose();
    void runAction(moveSeriesInList(listId, seriesId, toIndex));
  }

  function removeSeries(): void {
    onClose();
    const undoMessage = t('lists.series.removed', { title });
    void runAction(removeSeriesFromList(listId, seriesId), { undoMessage });
  }

  return (
    <Sheet title={title} layout="flush" onClose={onClose}>
      {moves.map(({ name, icon, toIndex }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`lists.series.${name}`)}
          disabled={toIndex === index}
          accessory={null}
          onPress={() => moveSeries(toIndex)}
        />
      ))}
      <ListRow
        icon={ListX}
        title={t('lists.series.remove')}
        isDestructive
        accessory={null}
        onPress={removeSeries}
      />
    </Sheet>
  );
}
