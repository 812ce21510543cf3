import { ROW_KINDS } from '@tracker/core/sync/change-set';
import { TABLES, type Column, type TableKind } from '@tracker/core/sync/columns';
import type { MergeResult } from '@tracker/core/sync/merge-changes';
import type { SyncAccount } from './read-stored-rows.ts';
import { defineStatement, SQL_TYPES, type StatementRunner } from './statement.ts';

const VERSION_COLUMN: Column = { field: 'version', name: 'version', type: 'integer' };
const FIRST_ROWS_PARAMETER = 5;
/** A page is a range of versions, so a large row takes several to bound the size of a response. */
const JSON_LENGTH_PER_VERSION = 512;

function buildUpsert(kind: TableKind, index: number): string {
  const table = TABLES[kind];
  const columns = kind === 'progress' ? table.columns : [...table.columns, VERSION_COLUMN];
  const names = columns.map(({ name }) => name).join(', ');
  const definitions = columns.map(({ field, type }) => `"${field}" ${SQL_TYPES[type]}`).join(', ');
  const assignments = columns
    .filter(({ field }) => field !== 'id')
    .map(({ name }) => `${name} = excluded.${name}`);
  const conflictClause =
    kind === 'events' ? '' : `on conflict (user_id, id) do update set ${assignments.join(', ')}`;
  return `, written_${table.name} as (
    insert into ${table.name} (user_id, ${names})
    select account.id, incoming.*
    from account, json_to_recordset($${FIRST_ROWS_PARAMETER + index}) as incoming(${definitions})
    ${conflictClause}
  )`;
}

const getStatement = defineStatement<TableKind>(
  'sync-write',
  (kinds) => `
    with account as (
      update users set sync_version = $3, row_counts = $4
      where id = $1 and sync_version = $2
      returning id
    ) ${kinds.map(buildUpsert).join('')}
    select id from account`,
);

/**
 * Writes `merged` atomically, giving each row the next version of the account.
 * Returns the new sync version, or null if the account changed since it was read.
 */
export async function writeMergedRows(
  runStatement: StatementRunner,
  account: SyncAccount,
  merged: MergeResult,
): Promise<number | null> {
  let version = account.syncVersion;
  const rowCounts = { ...account.rowCounts };
  const jsonByKind = new Map<TableKind, string>();
  for (const kind of ROW_KINDS) {
    const rows = merged.changes[kind];
    if (!rows) continue;
    const versionedRows = rows.map((row) => {
      version += Math.ceil(JSON.stringify(row).length / JSON_LENGTH_PER_VERSION);
      return { ...row, version };
    });
    jsonByKind.set(kind, JSON.stringify(versionedRows));
    rowCounts[kind] = (rowCounts[kind] ?? 0) + (merged.insertedCounts[kind] ?? 0);
  }
  if (jsonByKind.size === 0) return version;
  if (merged.progress.length > 0) jsonByKind.set('progress', JSON.stringify(merged.progress));

  const updatedAccounts = await runStatement(getStatement([...jsonByKind.keys()]), [
    account.userId,
    account.syncVersion,
    version,
    JSON.stringify(rowCounts),
    ...jsonByKind.values(),
  ]);
  return updatedAccounts.length === 1 ? version : null;
}
