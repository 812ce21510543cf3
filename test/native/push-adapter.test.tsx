import { expoPushNotifications } from '@tracker/app/src/platform/expo-push-notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const [foregroundHandler] = Notifications.setNotificationHandler.mock.calls[0];

beforeEach(() => jest.clearAllMocks());

test('shows a push that arrives in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('creates the channels on Android only', async () => {
  await expoPushNotifications.configureChannels({ returns: 'Returns', chapters: 'Chapters' });

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['returns', 'chapters'] : []);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await expoPushNotifications.getPermission()).toBe(expectedPermission);
});

test('exchanges a new native token for an Expo token without fetching it again', async () => {
  const devicePushToken = { type: Platform.OS, data: 'native-token' };
  const nextToken = new Promise((resolve) => expoPushNotifications.subscribeToTokens(resolve));

  Notifications.addPushTokenListener.mock.calls[0][0](devicePushToken);

  expect(await nextToken).toBe('ExponentPushToken[first]');
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ devicePushToken });
});

test('reports the tap that launched the app, and clears it', () => {
  const data = { kind: 'digest' };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  expoPushNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
