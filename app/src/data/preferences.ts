import { createStore } from 'zustand/vanilla';
import type { Connection } from './sqlite/connection.ts';
import { writeValue } from './sqlite/key-values.ts';

/** A JSON value that stays on this device. */
export interface Preference<Value> {
  key: string;
  defaultValue: Value;
}

export async function openPreferences({ database, enqueueTask }: Connection) {
  const rows = await database.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM preferences',
    [],
  );
  const store = createStore<Record<string, unknown>>(() =>
    Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  );

  return {
    store,

    getValue<Value>({ key, defaultValue }: Preference<Value>): Value {
      const value = store.getState()[key];
      return value === undefined ? defaultValue : (value as Value);
    },

    /** The store changes at once; the promise reports the write. */
    setValue<Value>({ key }: Preference<Value>, value: Value): Promise<void> {
      store.setState({ [key]: value });
      return enqueueTask(() => writeValue(database, 'preferences', key, value));
    },

    async clearValues(): Promise<void> {
      await enqueueTask(() => database.execAsync('DELETE FROM preferences'));
      store.setState({}, true);
    },
  };
}
