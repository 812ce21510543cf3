import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useOpenUrl } from '../../ui/use-open-url.ts';

interface ExternalLinkRowProps {
  title: string;
  url: string;
  description?: string;
  icon?: IconComponent;
}

export function ExternalLinkRow({ url, ...content }: ExternalLinkRowProps) {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      {...content}
      onPress={() => openUrl(url)}
      accessory={<Icon icon={ArrowUpRight} color="textMuted" size={18} />}
    />
  );
}
