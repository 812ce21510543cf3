import { getRandomBytes, randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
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
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
