import type { SqlDatabase } from '../../platform/sql-database.ts';

type KeyValueTable = 'sync_metadata' | 'preferences' | 'cached_responses';

export async function readValue<Value>(database: SqlDatabase, table: KeyValueTable, key: string) {
  const [row] = await database.getAllAsync<{ value: string }>(
    `SELECT value FROM ${table} WHERE key = ?`,
    [key],
  );
  return row && (JSON.parse(row.value) as Value);
}

export async function writeValue(
  database: SqlDatabase,
  table: KeyValueTable,
  key: string,
  value: unknown,
): Promise<void> {
  await database.runAsync(`INSERT OR REPLACE INTO ${table} (key, value) VALUES (?, ?)`, [
    key,
    JSON.stringify(value),
  ]);
}
