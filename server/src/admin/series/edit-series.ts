import type { Database } from '../../database/connection.ts';
import { closePendingReports } from '../../hiatus/reports.ts';
import type { Journal } from '../../journal/journal.ts';
import { appendLogEntry, type Actor } from '../log/moderation-log.ts';
import { computeRevision, listFieldChanges, type EditableFields } from './series-form.ts';

interface SeriesEdit {
  seriesId: number;
  revision: string;
  fields: EditableFields;
}

/** Returns false, with nothing changed, unless the series is still at `revision`. Sends no push. */
export async function editSeries(
  transaction: Database,
  journal: Journal,
  actor: Actor,
  { seriesId, revision, fields }: SeriesEdit,
): Promise<boolean> {
  const previous = await transaction
    .selectFrom('series')
    .selectAll()
    .where('id', '=', seriesId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!previous) return false;
  const changes = listFieldChanges(previous, fields);
  if (changes.length === 0) return true;
  if (computeRevision(previous) !== revision) return false;

  const { pubStatus } = await transaction
    .updateTable('series')
    .set(fields)
    .where('id', '=', seriesId)
    .returning('pubStatus')
    .executeTakeFirstOrThrow();
  if (pubStatus !== previous.pubStatus && pubStatus !== 'hiatus') {
    const state = pubStatus === 'ongoing' ? 'confirmed' : 'rejected';
    await closePendingReports(transaction, { seriesId }, state, actor.now);
  }
  await appendLogEntry(transaction, actor, { action: 'series_edited', seriesId, changes });
  if (fields.hidden && !previous.hidden) {
    await journal.appendWithdrawal({ feature: 'series', seriesId, hiddenAt: actor.now.getTime() });
  }
  return true;
}
