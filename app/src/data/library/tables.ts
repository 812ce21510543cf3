import { ROW_KINDS, type ChangeSet, type RowKind } from '@tracker/core/sync/change-set';
import { TABLES, type Column, type TableKind, type TableRow } from '@tracker/core/sync/columns';
import type { SqlDatabase, SqlValue } from '../../platform/sql-database.ts';

// Rows cross the native bridge as one JSON string, which is several times faster than row objects.

export type SyncState = 'clean' | 'dirty' | 'refused';

function buildJsonMember({ field, name, type }: Column): string {
  if (type === 'json') return `'${field}', json(${name})`;
  if (type === 'boolean') return `'${field}', json(iif(${name}, 'true', 'false'))`;
  return `'${field}', ${name}`;
}

/** `clauses` follows the table name, for example `WHERE series_id = ? ORDER BY at`. */
export async function readRows<Kind extends TableKind>(
  database: SqlDatabase,
  kind: Kind,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<TableRow<Kind>[]> {
  const { name, columns } = TABLES[kind];
  const [result] = await database.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(${columns.map(buildJsonMember).join(', ')})) AS json
     FROM (SELECT * FROM ${name} ${clauses})`,
    parameters,
  );
  return JSON.parse(result?.json ?? '[]') as TableRow<Kind>[];
}

export async function readAllRows(database: SqlDatabase, kinds: readonly RowKind[]) {
  const rowsByKind = await Promise.all(
    kinds.map(async (kind) => [kind, await readRows(database, kind, 'ORDER BY rowid')] as const),
  );
  return Object.fromEntries(rowsByKind) as ChangeSet;
}

/** Inserts or updates `rows`, and marks them dirty if the table is synced. */
export async function upsertRows(database: SqlDatabase, kind: TableKind, rows: readonly object[]) {
  if (rows.length === 0) return;
  const table = TABLES[kind];
  const names = table.columns.map(({ name }) => name);
  const values = table.columns.map(({ field }) => `value ->> '${field}'`);
  if (kind !== 'progress') {
    names.push('sync_state');
    values.push(`'dirty'`);
  }
  const assignments = names.slice(1).map((name) => `${name} = excluded.${name}`);
  // SQLite needs a WHERE clause to parse ON CONFLICT after SELECT.
  await database.runAsync(
    `INSERT INTO ${table.name} (${names.join(', ')})
     SELECT ${values.join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
}

export async function setSyncState(
  database: SqlDatabase,
  kind: RowKind,
  ids: readonly string[],
  syncState: SyncState,
): Promise<void> {
  if (ids.length === 0) return;
  await database.runAsync(
    `UPDATE ${TABLES[kind].name} SET sync_state = ? WHERE id IN (SELECT value FROM json_each(?))`,
    [syncState, JSON.stringify(ids)],
  );
}

/** Marks dirty every row that is in `syncState`. */
export async function requeueRows(database: SqlDatabase, syncState: SyncState): Promise<void> {
  for (const kind of ROW_KINDS) {
    await database.runAsync(
      `UPDATE ${TABLES[kind].name} SET sync_state = 'dirty' WHERE sync_state = ?`,
      [syncState],
    );
  }
}

/** The first term lets SQLite use the partial indexes. */
export function buildUnsyncedFilter(syncState: Exclude<SyncState, 'clean'>): string {
  return `WHERE sync_state != 'clean' AND sync_state = '${syncState}'`;
}

export async function listKindsInState(
  database: SqlDatabase,
  syncState: Exclude<SyncState, 'clean'>,
): Promise<RowKind[]> {
  const filter = buildUnsyncedFilter(syncState);
  const queries = ROW_KINDS.map(
    (kind) =>
      `SELECT '${kind}' AS kind WHERE EXISTS (SELECT 1 FROM ${TABLES[kind].name} ${filter})`,
  );
  const rows = await database.getAllAsync<{ kind: RowKind }>(queries.join(' UNION ALL '), []);
  return rows.map(({ kind }) => kind);
}

export async function readSeriesIdsOfEvents(database: SqlDatabase, eventIds: readonly string[]) {
  if (eventIds.length === 0) return new Map<string, string>();
  const rows = await database.getAllAsync<{ id: string; series_id: string }>(
    'SELECT id, series_id FROM chapter_events WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(eventIds)],
  );
  return new Map(rows.map((row) => [row.id, row.series_id]));
}

export async function deleteAllRows(database: SqlDatabase): Promise<void> {
  const syncedTables = Object.values(TABLES).map(({ name }) => name);
  for (const table of [...syncedTables, 'sync_metadata', 'cached_responses']) {
    await database.execAsync(`DELETE FROM ${table}`);
  }
}
