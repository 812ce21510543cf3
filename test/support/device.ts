import { randomBytes, randomUUID } from 'node:crypto';
import path from 'node:path';
import type { DeviceServices } from '@tracker/app/src/platform/device-services.ts';
import type { SqlDatabase, SqlValue } from '@tracker/app/src/platform/sql-database.ts';

// Jest's resolver does not know node:sqlite.
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

export function openNodeDatabase(filePath = ':memory:') {
  const database = new DatabaseSync(filePath);
  return {
    execAsync: async (source: string) => database.exec(source),
    runAsync: async (source: string, parameters: SqlValue[]) =>
      database.prepare(source).run(...parameters),
    getAllAsync: async <Row>(source: string, parameters: SqlValue[]) =>
      database.prepare(source).all(...parameters) as Row[],
    close: () => database.close(),
  } satisfies SqlDatabase & { close: () => void };
}

export interface TestDeviceOptions extends Partial<DeviceServices> {
  secret?: string;
  /** Where the database files are; by default they are in memory. */
  directory?: string;
}

/** A device on real SQLite. Its databases and its secret outlive a runtime, as on a phone. */
export function createTestDevice({ secret, directory, ...overrides }: TestDeviceOptions = {}) {
  const databases = new Map<string, ReturnType<typeof openNodeDatabase>>();
  let storedSecret = secret ?? null;
  const device: DeviceServices = {
    async openDatabase(name) {
      const database =
        databases.get(name) ?? openNodeDatabase(directory && path.join(directory, name));
      databases.set(name, database);
      return database;
    },
    secretStore: {
      readSecret: async () => storedSecret,
      async writeSecret(newSecret) {
        storedSecret = newSecret;
      },
    },
    fetch: (url, init) => fetch(url, init),
    getTime: () => Date.now(),
    createId: randomUUID,
    getRandomBytes: randomBytes,
    subscribeToForeground: () => () => {},
    subscribeToReconnect: () => () => {},
    ...overrides,
  };
  return { ...device, databases };
}
