import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import FileUp from 'lucide-react-native/icons/file-up';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ScreenScroll } from '../../ui/Screen.tsx';

export function EmptyLibrary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScroll>
      <EmptyState
        icon={LibraryBig}
        title={t('library.empty.title')}
        message={t('library.empty.message')}
      >
        <Button
          label={t('common.tabs.Explore')}
          icon={Compass}
          onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
        />
        <Button
          label={t('library.empty.import')}
          icon={FileUp}
          variant="secondary"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </ScreenScroll>
  );
}
