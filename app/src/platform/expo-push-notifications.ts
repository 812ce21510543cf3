import { PUSH_CHANNEL_IDS } from '@tracker/core/api/notifications';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushNotifications, PushPermission } from './push-notifications.ts';

// Without a handler, a push that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** `status` is ignored, because Android reports `denied` while a prompt is still possible. */
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** The library reads the project id from `extra.eas.projectId` of the app config. */
async function fetchExpoToken(devicePushToken?: Notifications.DevicePushToken): Promise<string> {
  return (await Notifications.getExpoPushTokenAsync({ devicePushToken })).data;
}

export const expoPushNotifications: PushNotifications = {
  async configureChannels(names) {
    if (Platform.OS !== 'android') return;
    for (const id of PUSH_CHANNEL_IDS) {
      await Notifications.setNotificationChannelAsync(id, {
        name: names[id],
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
  },
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
  openSystemSettings: () => Linking.openSettings(),
  getToken: () => fetchExpoToken(),

  subscribeToTokens(listener) {
    // Without `devicePushToken` the library fetches it again, which calls this listener endlessly.
    const subscription = Notifications.addPushTokenListener((devicePushToken) => {
      fetchExpoToken(devicePushToken).then(listener, console.warn);
    });
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    const handleResponse = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
