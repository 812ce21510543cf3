import type { SecretStore } from './secret-store.ts';
import type { SqlDatabase } from './sql-database.ts';

/** What the data layer needs from the device. */
export interface DeviceServices {
  openDatabase: (name: string) => Promise<SqlDatabase>;
  secretStore: SecretStore;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  getTime: () => number;
  createId: () => string;
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** Both return a function that unsubscribes. */
  subscribeToForeground: (listener: () => void) => () => void;
  subscribeToReconnect: (listener: () => void) => () => void;
}
