import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';

// SCAFFOLD
export function PaywallScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('paywall.title')}>
      <Button label={t('common.cancel')} variant="plain" onPress={() => navigation.goBack()} />
    </Screen>
  );
}
