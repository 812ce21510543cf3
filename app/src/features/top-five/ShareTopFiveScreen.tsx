import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ShareForm } from './ShareForm.tsx';
import { useTopFive } from './use-top-five.ts';

export function ShareTopFiveScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const slots = useTopFive();
  return (
    <Screen title={t('topFive.share')}>
      {slots.some((seriesId) => seriesId !== null) ? (
        <ShareForm slots={slots} />
      ) : (
        <EmptyState
          icon={Trophy}
          title={t('topFive.empty.title')}
          message={t('topFive.empty.message')}
        >
          <Button
            label={t('topFive.empty.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
