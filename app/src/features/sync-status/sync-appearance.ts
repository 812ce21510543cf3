import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { SyncStatus } from '../../data/sync/scheduler.ts';
import type { IconComponent } from '../../ui/Icon.tsx';

export function getSyncReason(status: SyncStatus) {
  return status.state === 'saved' ? status.state : status.reason;
}

export function getSyncIcon(status: SyncStatus): IconComponent {
  if (status.state === 'saved') return CloudCheck;
  if (status.state === 'attention') return CloudAlert;
  return status.reason === 'pending' ? CloudUpload : CloudOff;
}
