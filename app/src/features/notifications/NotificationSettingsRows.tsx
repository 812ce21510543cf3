import { updateProfile } from '@tracker/core/library/actions/profile';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useProfile } from '../../data/hooks/use-library.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { ListRow, SwitchRow } from '../../ui/ListRow.tsx';
import { usePermissionPrompt, usePushPermission } from './use-push-permission.ts';

export function NotificationSettingsRows() {
  const { t } = useTranslation();
  const { pushNotifications } = useRuntime().services;
  const { notificationsOn, digestOn } = useProfile();
  const runAction = useLibraryAction();
  const permission = usePushPermission();
  const showPermissionPrompt = usePermissionPrompt();

  const requestPermission = () => void showPermissionPrompt().catch(console.warn);
  const setSwitch = (field: 'notificationsOn' | 'digestOn', isOn: boolean) => {
    void runAction(updateProfile({ [field]: isOn }), {
      onCommit: isOn ? requestPermission : undefined,
    });
  };

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('notifications.toggle.title')}
        description={t('notifications.toggle.description')}
        value={notificationsOn}
        onValueChange={(isOn) => setSwitch('notificationsOn', isOn)}
      />
      {permission === 'blocked' && (
        <ListRow
          icon={BellOff}
          title={t('notifications.blocked.title')}
          description={t('notifications.blocked.description')}
          onPress={() => void pushNotifications.openSystemSettings().catch(console.warn)}
        />
      )}
      {permission === 'requestable' && notificationsOn && (
        <ListRow
          icon={BellRing}
          title={t('notifications.requestable.title')}
          description={t('notifications.requestable.description')}
          onPress={requestPermission}
        />
      )}
      {permission === 'unsupported' && (
        <ListRow
          icon={BellOff}
          title={t('notifications.unsupported.title')}
          description={t('notifications.unsupported.description')}
        />
      )}
      <SwitchRow
        icon={Sunset}
        title={t('notifications.digest.title')}
        description={t('notifications.digest.description')}
        value={notificationsOn && digestOn}
        disabled={!notificationsOn}
        onValueChange={(isOn) => setSwitch('digestOn', isOn)}
      />
    </>
  );
}
