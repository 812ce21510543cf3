import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './secret-store.ts';

const SECRET_KEY = 'account-secret';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const keychain: SecretStore = {
  readSecret: () => SecureStore.getItemAsync(SECRET_KEY, OPTIONS),
  writeSecret: (secret) => SecureStore.setItemAsync(SECRET_KEY, secret, OPTIONS),
};
