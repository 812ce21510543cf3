import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { showErrorToast } from '../../ui/toast.tsx';

interface ExternalLinkRowProps {
  title: string;
  url: string;
  description?: string;
  icon?: IconComponent;
}

export function ExternalLinkRow({ url, ...content }: ExternalLinkRowProps) {
  const { t } = useTranslation();
  const openUrl = () => {
    Linking.openURL(url).catch(() => showErrorToast(t('settings.linkFailed')));
  };
  return (
    <ListRow
      {...content}
      onPress={openUrl}
      accessory={<Icon icon={ArrowUpRight} color="textMuted" size={18} />}
    />
  );
}
