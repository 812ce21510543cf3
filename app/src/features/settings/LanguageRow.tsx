import { LANGUAGES } from '@tracker/core/language';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { getProfile } from '@tracker/core/library/selectors';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { OptionSheet } from '../../ui/OptionSheet.tsx';

const LOCALES = ['system', ...LANGUAGES] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const selectedLocale = useLibrary((state) => getProfile(state).locale);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.language.title');
  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        description={t(`settings.language.options.${selectedLocale}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={LOCALES.map((value) => ({
            value,
            title: t(`settings.language.options.${value}`),
          }))}
          selectedValue={selectedLocale}
          onSelect={(locale) => void runAction(updateProfile({ locale }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
