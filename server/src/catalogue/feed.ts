import { hash } from 'node:crypto';
import { CATALOGUE_PAGE_SIZE, type FeedPage, type FeedQuery } from '@tracker/core/api/catalogue';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import { serializeSeries } from './serialize-series.ts';
import { isCatalogueFilling } from './sync/status.ts';

function readFeedState(db: Database) {
  return db
    .selectFrom('serverState')
    .select([
      'epoch',
      sql<number>`(select last_value from series_feed_version)`.as('lastVersion'),
      // Nulls sort first. `exists` would scan the table while its statistics are stale.
      sql<boolean>`(select version is null from series_feed order by version desc limit 1)`.as(
        'hasUnversionedRows',
      ),
    ])
    .executeTakeFirstOrThrow();
}

/**
 * A trigger clears the version of each changed series; this numbers the committed changes.
 * The lock makes versions visible in ascending order, so a cursor never skips one. A row that a
 * writer has locked is numbered by a later call. Id order lets a device append to its tables.
 */
async function assignVersions(db: Database): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('series_feed'))`.execute(transaction);
    await sql`
      with changed as (
        select series_id from series_feed where version is null
        order by series_id for update skip locked
      ), numbered as (
        select series_id, nextval('series_feed_version') as version from changed
      )
      update series_feed set version = numbered.version
      from numbered where series_feed.series_id = numbered.series_id
    `.execute(transaction);
  });
}

/** The series that changed after the cursor in `query`, hidden ones included. */
export async function readFeedPage(
  db: Database,
  publicUrl: string,
  query: FeedQuery,
): Promise<FeedPage> {
  // Read first: if the fill has finished, all its rows are visible to the statements below.
  const isFilling = await isCatalogueFilling(db);
  const { epoch, lastVersion, hasUnversionedRows } = await readFeedState(db);
  if (hasUnversionedRows) await assignVersions(db);

  // Every coverUrl holds publicUrl, so a new address also invalidates the devices' copies.
  const feedId = hash('sha1', `${epoch} ${publicUrl}`, 'base64url');
  const isCursorValid = query.feedId === feedId && query.version <= lastVersion;
  const startVersion = isCursorValid ? query.version : 0;
  const rows = await db
    .selectFrom('seriesFeed')
    .innerJoin('series', 'series.id', 'seriesFeed.seriesId')
    .selectAll('series')
    .select('seriesFeed.version')
    .where('seriesFeed.version', '>', startVersion)
    .orderBy('seriesFeed.version')
    .limit(CATALOGUE_PAGE_SIZE)
    .execute();

  return {
    series: rows.map((row) => serializeSeries(row, publicUrl)),
    cursor: { feedId, version: rows.at(-1)?.version ?? startVersion },
    reset: query.feedId !== undefined && !isCursorValid,
    hasMore: rows.length === CATALOGUE_PAGE_SIZE,
    isFilling,
  };
}
