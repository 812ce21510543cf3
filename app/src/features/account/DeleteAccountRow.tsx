import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow.tsx';
import { DeleteAccountSheet } from './DeleteAccountSheet.tsx';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash2}
        title={t('account.deletion.title')}
        isDestructive
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
