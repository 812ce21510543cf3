import { useNavigation } from '@react-navigation/native';
import { deleteList } from '@tracker/core/lists/actions';
import type { List } from '@tracker/core/sync/records';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { EditListSheet } from './ListFormSheet.tsx';

interface ListHeaderActionsProps {
  list: List;
  isReadOnly: boolean;
  isShared: boolean;
}

export function ListHeaderActions({ list, isReadOnly, isShared }: ListHeaderActionsProps) {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const navigation = useNavigation();
  const runAction = useLibraryAction();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function confirmDeletion(): void {
    closeSheet();
    navigation.goBack();
    // The sync revokes the link, so it does not wait for the usual debounce.
    void runAction(deleteList(list.id), { onCommit: sync.requestSync });
  }

  return (
    <>
      {!isReadOnly && (
        <IconButton
          icon={Pencil}
          label={t('lists.form.editTitle')}
          onPress={() => setOpenSheet('edit')}
        />
      )}
      <IconButton
        icon={Trash}
        label={t('lists.deletion.action')}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'edit' && <EditListSheet list={list} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('lists.deletion.question', { name: list.name })}
          message={t(isShared ? 'lists.deletion.sharedMessage' : 'lists.deletion.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
