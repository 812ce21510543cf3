import type { SecretStore } from './secret-store.ts';

const SECRET_KEY = 'account-secret';

export const keychain: SecretStore = {
  readSecret: async () => localStorage.getItem(SECRET_KEY),
  writeSecret: async (secret) => localStorage.setItem(SECRET_KEY, secret),
};
