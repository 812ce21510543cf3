import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showErrorToast } from './toast.tsx';

/** Opens `url` in the external browser, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    Linking.openURL(url).catch(() => showErrorToast(t('settings.linkFailed')));
  };
}
