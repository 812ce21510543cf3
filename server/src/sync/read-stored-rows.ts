import type { ChangeSet, RowKind } from '@tracker/core/sync/change-set';
import type { ChapterEvent } from '@tracker/core/sync/chapter-event';
import { listReferencedEventIds, type ChapterProgress } from '@tracker/core/sync/chapter-progress';
import { TABLES, type TableKind } from '@tracker/core/sync/columns';
import type { StoredRows } from '@tracker/core/sync/merge-changes';
import { RECORD_KINDS, type RecordKind, type SyncRecord } from '@tracker/core/sync/records';
import { buildSelectList, defineStatement, type StatementRunner } from './statement.ts';

export interface SyncAccount {
  userId: string;
  epoch: string;
  syncVersion: number;
  rowCounts: Partial<Record<RowKind, number>>;
  proExpiresAt: number | null;
  activeCredentialIds: string[];
}

type ResultRow = SyncAccount &
  Partial<Record<RecordKind, SyncRecord[] | null>> & {
    events?: Pick<ChapterEvent, 'id' | 'seriesId'>[] | null;
    progress?: ChapterProgress[] | null;
  };

function buildLookup(kind: TableKind, index: number): string {
  const selectList = kind === 'events' ? 'id, series_id as "seriesId"' : buildSelectList(kind);
  // `limit 1` keeps this one primary key lookup per id, whatever the table statistics say.
  // The subselect hides the array's length, which would make PostgreSQL plan each call anew.
  return `, (
    select json_agg(stored)
    from unnest((select $${index + 2}::text[])) as requested_id,
      lateral (
        select ${selectList} from ${TABLES[kind].name}
        where user_id = $1 and id = requested_id limit 1
      ) as stored
  ) as "${kind}"`;
}

const getStatement = defineStatement<TableKind>(
  'sync-read',
  // One JSON column, because node-postgres describes and parses each column on each call.
  (kinds) => `select row_to_json(snapshot) as snapshot from (
    select id as "userId", sync_version as "syncVersion", row_counts as "rowCounts",
      round(extract(epoch from pro_expires_at) * 1000) as "proExpiresAt",
      (select epoch from server_state limit 1),
      array(
        select id from credentials where user_id = $1 and revoked_at is null
      ) as "activeCredentialIds"
      ${kinds.map(buildLookup).join('')}
    from users where id = $1
  ) as snapshot`,
);

function listRequestedIds(incoming: ChangeSet): Map<TableKind, string[]> {
  const idsByKind = new Map<TableKind, string[]>();
  for (const kind of RECORD_KINDS) {
    const records = incoming[kind];
    if (records) idsByKind.set(kind, [...new Set(records.map(({ id }) => id))]);
  }
  if (incoming.events) {
    idsByKind.set('events', listReferencedEventIds(incoming.events));
    idsByKind.set('progress', [...new Set(incoming.events.map(({ seriesId }) => seriesId))]);
  }
  return idsByKind;
}

function indexById<Row extends { id: string }>(rows: Row[] | null | undefined): Map<string, Row> {
  return new Map(rows?.map((row) => [row.id, row]));
}

/** Reads the account and the rows that `incoming` refers to, in one snapshot. */
export async function readStoredRows(
  runStatement: StatementRunner,
  userId: string,
  incoming: ChangeSet,
): Promise<{ account: SyncAccount; stored: StoredRows } | null> {
  const idsByKind = listRequestedIds(incoming);
  const statement = getStatement([...idsByKind.keys()]);
  const [result] = await runStatement<{ snapshot: ResultRow }>(statement, [
    userId,
    ...idsByKind.values(),
  ]);
  const row = result?.snapshot;
  if (!row) return null;

  const stored: StoredRows = {
    progress: indexById(row.progress),
    seriesIdByEventId: new Map(row.events?.map(({ id, seriesId }) => [id, seriesId])),
  };
  for (const kind of RECORD_KINDS) {
    if (row[kind]) stored[kind] = indexById(row[kind]);
  }
  return { account: row, stored };
}
