import { Expo } from 'expo-server-sdk';
import { Pool } from 'undici';
import type { Config } from '../config.ts';

export interface NotificationServices {
  expoPush: Expo;
}

export function createNotificationServices(config: Config): NotificationServices {
  // The SDK has no option for a timeout or an address. A Pool connects to its own origin only.
  const httpAgent = new Pool(new URL(config.EXPO_PUSH_URL).origin, {
    connectTimeout: config.PUSH_TIMEOUT_MS,
    headersTimeout: config.PUSH_TIMEOUT_MS,
    bodyTimeout: config.PUSH_TIMEOUT_MS,
  });
  return { expoPush: new Expo({ httpAgent, accessToken: config.EXPO_ACCESS_TOKEN }) };
}
