import { mergeRedirectedEntries } from '@tracker/core/library/redirects';
import { EMPTY_LIBRARY, replaceRows, type LibraryState } from '@tracker/core/library/state';
import { addRow, type ChangeSet } from '@tracker/core/sync/change-set';
import type { ChapterProgress } from '@tracker/core/sync/chapter-progress';
import { TABLES, type TableKind } from '@tracker/core/sync/columns';
import { RECORD_KINDS } from '@tracker/core/sync/records';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { buildSelectList } from '../sync/statement.ts';

const BATCH_SIZE = 1_000;

/**
 * Splits the record ids of `userIds` into batches that can be processed independently, which
 * bounds memory. Only a redirect ties two ids together, so all redirects share the first batch.
 */
export async function listIdBatches(db: Database, userIds: string[]): Promise<string[][]> {
  const redirects = await db
    .selectFrom('customSeries')
    .select(['id', 'redirectTo'])
    .where('userId', 'in', userIds)
    .where('redirectTo', 'is not', null)
    .$narrowType<{ redirectTo: string }>()
    .execute();
  const redirectIds = new Set(redirects.flatMap(({ id, redirectTo }) => [id, redirectTo]));

  const recordIds = new Set<string>();
  for (const kind of RECORD_KINDS) {
    const rows = await db.selectFrom(kind).select('id').where('userId', 'in', userIds).execute();
    for (const { id } of rows) recordIds.add(id);
  }
  const remainingIds = [...recordIds].filter((id) => !redirectIds.has(id));

  const batches = [[...redirectIds]];
  while (remainingIds.length > 0) batches.push(remainingIds.splice(0, BATCH_SIZE));
  return batches;
}

async function readRows<Row extends { id: string }>(
  db: Database,
  kind: TableKind,
  userId: string,
  ids: string[],
): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select ${sql.raw(buildSelectList(kind))} from ${sql.table(TABLES[kind].name)}
    where user_id = ${userId} and id = any(${ids})
  `.execute(db);
  return rows;
}

/** The part of the user's library that `ids` name, as a device would hold it. */
export async function readLibraryBatch(
  db: Database,
  userId: string,
  ids: string[],
): Promise<LibraryState> {
  const records: ChangeSet = {};
  for (const kind of RECORD_KINDS) {
    for (const row of await readRows(db, kind, userId, ids)) addRow(records, kind, row);
  }
  const progress = await readRows<ChapterProgress>(db, 'progress', userId, ids);
  const state = replaceRows(EMPTY_LIBRARY, records, progress);
  return replaceRows(state, { entries: mergeRedirectedEntries(state) }, []);
}
