import type { PushChannelId } from '@tracker/core/api/notifications';

/** `blocked`: only the system settings can grant it. */
export type PushPermission = 'granted' | 'requestable' | 'blocked' | 'unsupported';

export interface PushNotifications {
  /** Creates or renames the Android channels. Android 13 shows no prompt before one exists. */
  configureChannels: (names: Record<PushChannelId, string>) => Promise<void>;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSystemSettings: () => Promise<void>;
  /** Resolves to the Expo push token. Rejects offline. */
  getToken: () => Promise<string>;
  /** Returns a function that unsubscribes. */
  subscribeToTokens: (listener: (token: string) => void) => () => void;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
}
