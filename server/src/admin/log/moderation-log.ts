import type { Database } from '../../database/connection.ts';

const ACTION_DESCRIPTIONS = {
  return_confirmed: 'confirmed the return of',
  return_rejected: 'rejected the reports on',
  return_withdrawn: 'withdrew the return of',
  series_edited: 'edited',
  list_taken_down: 'took down a list',
  list_owner_banned: 'barred a list’s owner from sharing',
  list_reports_dismissed: 'dismissed the reports on a list',
};
export type ModerationAction = keyof typeof ACTION_DESCRIPTIONS;

export interface FieldChange {
  label: string;
  previous: string;
  current: string;
}

export interface Actor {
  username: string;
  now: Date;
}

interface LogEntry {
  action: ModerationAction;
  seriesId?: number;
  detail?: string;
  changes?: FieldChange[];
}

export async function appendLogEntry(
  transaction: Database,
  { username, now }: Actor,
  { changes = [], ...entry }: LogEntry,
): Promise<void> {
  await transaction
    .insertInto('moderationLog')
    .values({ ...entry, username, createdAt: now, changes: JSON.stringify(changes) })
    .execute();
}

/** Newest first. */
export async function listLogEntries(
  db: Database,
  { limit, beforeId, seriesId }: { limit: number; beforeId?: number; seriesId?: number },
) {
  let query = db
    .selectFrom('moderationLog as entry')
    .leftJoin('series', 'series.id', 'entry.seriesId')
    .selectAll('entry')
    .select('series.title')
    .orderBy('entry.id', 'desc')
    .limit(limit);
  if (beforeId) query = query.where('entry.id', '<', beforeId);
  if (seriesId) query = query.where('entry.seriesId', '=', seriesId);
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, description: ACTION_DESCRIPTIONS[row.action] }));
}
