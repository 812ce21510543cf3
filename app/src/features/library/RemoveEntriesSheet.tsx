import { removeEntry } from '@tracker/core/library/actions/entries';
import { combineActions } from '@tracker/core/library/edit';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';

interface RemoveEntriesSheetProps {
  seriesList: readonly SeriesDisplay[];
  onRemove?: () => void;
  onClose: () => void;
}

export function RemoveEntriesSheet({ seriesList, onRemove, onClose }: RemoveEntriesSheetProps) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const count = seriesList.length;
  const title = seriesList[0]?.title || t('common.unknownSeries');

  const removeEntries = () => {
    onClose();
    void runAction(combineActions(seriesList.map(({ id }) => removeEntry(id))), {
      undoMessage: t('library.remove.done', { count, title }),
      onCommit: onRemove,
    });
  };

  return (
    <ConfirmSheet
      title={t('library.remove.question', { count, title })}
      message={
        seriesList.some(({ isCustom }) => isCustom)
          ? t('library.remove.customMessage')
          : t('library.remove.message', { count })
      }
      confirmLabel={t('library.remove.confirm')}
      isDestructive
      onConfirm={removeEntries}
      onCancel={onClose}
    />
  );
}
