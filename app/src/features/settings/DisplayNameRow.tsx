import { getProfile } from '@tracker/core/library/selectors';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { DisplayNameSheet } from './DisplayNameSheet.tsx';

export function DisplayNameRow() {
  const { t } = useTranslation();
  const displayName = useLibrary((state) => getProfile(state).displayName);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={UserRound}
        title={t('settings.displayName.title')}
        description={displayName ?? t('settings.displayName.neutral')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DisplayNameSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
