import { LANGUAGES } from '@tracker/core/language';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { getProfile } from '@tracker/core/library/selectors';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { ListRow, OptionRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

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
        <Sheet title={title} layout="flush" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {LOCALES.map((locale) => (
              <OptionRow
                key={locale}
                title={t(`settings.language.options.${locale}`)}
                isSelected={locale === selectedLocale}
                onPress={() => {
                  setIsOpen(false);
                  void runAction(updateProfile({ locale }));
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
