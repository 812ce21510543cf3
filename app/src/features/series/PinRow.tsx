import { pinSeries, unpinSeries } from '@tracker/core/library/actions/pins';
import { listPinnedIds } from '@tracker/core/library/selectors';
import { MAX_PINS } from '@tracker/core/limits';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { ListRow } from '../../ui/ListRow.tsx';

export function PinRow({ seriesId, onToggle }: { seriesId: string; onToggle?: () => void }) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const pinnedIds = useLibrary(useShallow(listPinnedIds));
  const isPinned = pinnedIds.includes(seriesId);
  const isAtLimit = !isPinned && pinnedIds.length >= MAX_PINS;
  return (
    <ListRow
      icon={isPinned ? PinOff : Pin}
      title={isPinned ? t('series.pin.unpin') : t('series.pin.pin')}
      description={isAtLimit ? t('series.pin.limit', { max: MAX_PINS }) : undefined}
      disabled={isAtLimit}
      accessory={null}
      onPress={() => {
        void runAction(isPinned ? unpinSeries(seriesId) : pinSeries(seriesId));
        onToggle?.();
      }}
    />
  );
}
