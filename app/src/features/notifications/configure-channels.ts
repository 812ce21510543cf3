import type { TFunction } from 'i18next';
import type { PushNotifications } from '../../platform/push-notifications.ts';

export function configureChannels(pushNotifications: PushNotifications, t: TFunction) {
  return pushNotifications.configureChannels({
    returns: t('notifications.channels.returns'),
    chapters: t('notifications.channels.chapters'),
  });
}
