import type { PushNotifications } from './push-notifications.ts';

/** Expo push does not reach browsers. */
export const expoPushNotifications: PushNotifications = {
  configureChannels: async () => {},
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  openSystemSettings: async () => {},
  getToken: () => Promise.reject(new Error('A browser has no Expo push token')),
  subscribeToTokens: () => () => {},
  subscribeToTaps: () => () => {},
};
