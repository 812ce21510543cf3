import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen, ScreenScroll } from '../../ui/Screen.tsx';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('common.tabs.Profile')}
      isTab
      headerActions={
        <IconButton
          icon={Settings}
          label={t('profile.links.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScreenScroll>
        <Card isFlush>
          <ListRow
            title={t('profile.links.titles')}
            onPress={() => navigation.navigate('Titles')}
          />
          <ListRow
            title={t('profile.links.banners')}
            onPress={() => navigation.navigate('Banners')}
          />
          <ListRow title={t('profile.links.lists')} onPress={() => navigation.navigate('Lists')} />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
