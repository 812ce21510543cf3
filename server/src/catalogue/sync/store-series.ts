import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { handleSourceChanges } from '../../hiatus/source-changes.ts';
import { indexSeriesNames } from '../../search/index-names.ts';
import type { SourceSeries } from '../mangaupdates/parse-record.ts';
import type { SeriesRow } from '../tables.ts';
import { dequeueSeries, enqueueNewSeries } from './detail-queue.ts';
import { mergeDetails } from './merge-details.ts';

function createListedRow(source: SourceSeries) {
  if (!source.type || source.isAdult) return null;
  return {
    id: source.id,
    title: source.title,
    type: source.type,
    genres: source.genres,
    year: source.year,
    sourceCoverUrl: source.coverUrl,
    sourceOfficialUrl: source.officialUrl,
    sourceOfficialUrlFr: source.officialUrlFr,
    sourceFollowers: source.followers,
    sourceRating: source.rating,
    sourceRatingVotes: source.ratingVotes,
  };
}

/** Inserts the search records that are new, and enqueues their details. Returns their count. */
export async function storeListedSeries(transaction: Database, records: readonly SourceSeries[]) {
  const rows = records.flatMap((source) => createListedRow(source) ?? []);
  if (rows.length === 0) return 0;
  const insertedRows = await transaction
    .insertInto('series')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'title', 'aliases', 'sourceFollowers'])
    .execute();
  if (insertedRows.length === 0) return 0;
  await indexSeriesNames(transaction, insertedRows);
  await enqueueNewSeries(transaction, insertedRows);
  return insertedRows.length;
}

function getNames({ title, aliases }: Pick<SeriesRow, 'title' | 'aliases'>): string[] {
  return [title, ...aliases];
}

function getPublicationState(row: Pick<SeriesRow, 'sourcePubStatus' | 'latestChapter'>) {
  return { sourcePubStatus: row.sourcePubStatus, latestChapter: row.latestChapter };
}

async function updateDetails(transaction: Database, details: readonly SourceSeries[], now: Date) {
  const detailsById = new Map(details.map((source) => [source.id, source]));
  const storedRows = await transaction
    .selectFrom('series')
    .selectAll()
    .where('id', 'in', [...detailsById.keys()])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const updates = storedRows.flatMap((stored) => {
    const source = detailsById.get(stored.id);
    return source ? { stored, merged: mergeDetails(stored, source) } : [];
  });

  // Every row exists; the upsert updates the whole batch in one statement.
  const rows = updates.map(({ merged }) => ({ ...merged, detailedAt: now, checkedAt: now }));
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => [column, sql.ref(`excluded.${column}`)] as const);
  await transaction
    .insertInto('series')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(Object.fromEntries(assignments)))
    .execute();

  const renamedSeries = updates
    .filter(({ stored, merged }) => !isDeepStrictEqual(getNames(stored), getNames(merged)))
    .map(({ merged }) => merged);
  if (renamedSeries.length > 0) await indexSeriesNames(transaction, renamedSeries);

  const sourceChanges = updates
    .map(({ stored, merged }) => ({
      seriesId: stored.id,
      previous: getPublicationState(stored),
      current: getPublicationState(merged),
    }))
    .filter(({ previous, current }) => !isDeepStrictEqual(previous, current));
  await handleSourceChanges(transaction, sourceChanges, now);
}

/** A series in `skippedIds` had no usable response, and keeps its stored values. */
export async function storeDetails(
  transaction: Database,
  { details, skippedIds }: { details: readonly SourceSeries[]; skippedIds: readonly number[] },
  now: Date,
): Promise<void> {
  if (details.length > 0) await updateDetails(transaction, details, now);
  if (skippedIds.length > 0) {
    await transaction
      .updateTable('series')
      .set({ checkedAt: now })
      .where('id', 'in', skippedIds)
      .execute();
  }
  await dequeueSeries(transaction, [...details.map(({ id }) => id), ...skippedIds]);
}
