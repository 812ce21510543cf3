import { useNavigation } from '@react-navigation/native';
import type { LibraryAction } from '@tracker/core/library/edit';
import { TOP_FIVE_SLOT_COUNT } from '@tracker/core/limits';
import { moveTopFiveSlot, setTopFiveSlot } from '@tracker/core/profile/top-five';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { LibraryPickerSheet } from '../library/LibraryPickerSheet.tsx';
import { useSlotLabel } from './Slots.tsx';
import { useTopFive } from './use-top-five.ts';

interface SlotSheetProps {
  slotIndex: number;
  onClose: () => void;
}

interface SlotMenuProps extends SlotSheetProps {
  seriesId: string;
  onAction: (action: LibraryAction) => void;
  onReplace: () => void;
}

function SlotMenu({ slotIndex, seriesId, onAction, onReplace, onClose }: SlotMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useSlotLabel(slotIndex + 1, seriesId);
  const moveSlot = (offset: number) => onAction(moveTopFiveSlot(slotIndex, slotIndex + offset));
  const openSeries = () => {
    onClose();
    navigation.navigate('SeriesDetail', { seriesId });
  };
  return (
    <Sheet title={title} layout="flush" onClose={onClose}>
      <ListRow icon={BookOpen} title={t('topFive.openSeries')} onPress={openSeries} />
      <ListRow icon={Repeat} title={t('topFive.replace')} onPress={onReplace} />
      <ListRow
        icon={ArrowUp}
        title={t('topFive.moveUp')}
        accessory={null}
        disabled={slotIndex === 0}
        onPress={() => moveSlot(-1)}
      />
      <ListRow
        icon={ArrowDown}
        title={t('topFive.moveDown')}
        accessory={null}
        disabled={slotIndex === TOP_FIVE_SLOT_COUNT - 1}
        onPress={() => moveSlot(1)}
      />
      <ListRow
        icon={X}
        title={t('topFive.remove')}
        accessory={null}
        isDestructive
        onPress={() => onAction(setTopFiveSlot(slotIndex, null))}
      />
    </Sheet>
  );
}

/** The menu of a filled slot, or the picker that fills it. */
export function SlotSheet({ slotIndex, onClose }: SlotSheetProps) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const slots = useTopFive();
  const [isReplacing, setIsReplacing] = useState(false);
  const seriesId = slots[slotIndex];
  const submitAction = (action: LibraryAction) => {
    onClose();
    void runAction(action);
  };

  if (seriesId && !isReplacing) {
    return (
      <SlotMenu
        slotIndex={slotIndex}
        seriesId={seriesId}
        onAction={submitAction}
        onReplace={() => setIsReplacing(true)}
        onClose={onClose}
      />
    );
  }
  return (
    <LibraryPickerSheet
      title={t('topFive.fillSlot', { rank: slotIndex + 1 })}
      selectedIds={slots.filter((id) => id !== null)}
      onSelect={(selectedId) => submitAction(setTopFiveSlot(slotIndex, selectedId))}
      onClose={onClose}
    />
  );
}
