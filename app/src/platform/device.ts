import { getRandomBytes, randomUUID } from 'expo-crypto';
import { subscribeToForeground, subscribeToReconnect } from './device-events.ts';
import type { DeviceServices } from './device-services.ts';
import { keychain } from './keychain';
import { openDatabase } from './open-database';

export const device: DeviceServices = {
  openDatabase,
  secretStore: keychain,
  fetch: (url, init) => fetch(url, init),
  getTime: () => Date.now(),
  createId: randomUUID,
  getRandomBytes,
  subscribeToForeground,
  subscribeToReconnect,
};
