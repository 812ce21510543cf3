import type { Database } from '../../database/connection.ts';
import { waitingReaderCount } from '../returns/pending-returns.ts';

export function findSeries(db: Database, seriesId: number) {
  return db
    .selectFrom('series')
    .selectAll()
    .select(waitingReaderCount)
    .where('id', '=', seriesId)
    .executeTakeFirst();
}

function selectMostFollowed(db: Database) {
  return db.selectFrom('series').selectAll().orderBy('followers', 'desc').orderBy('id', 'desc');
}

function selectSummaryQueue(db: Database) {
  return selectMostFollowed(db)
    .where('hidden', '=', false)
    .where((eb) => eb('summaryEn', 'is', null).or('summaryFr', 'is', null));
}

export function listHiddenSeries(db: Database, limit: number) {
  return selectMostFollowed(db).where('hidden', '=', true).limit(limit).execute();
}

/** The most followed series that lack a summary in either language. */
export function listSummaryQueue(db: Database, limit: number) {
  return selectSummaryQueue(db).limit(limit).execute();
}

export function findNextInSummaryQueue(db: Database, seriesId: number) {
  const sortKey = db
    .selectFrom('series')
    .select(['followers', 'id'])
    .where('id', '=', seriesId)
    .$asTuple('followers', 'id');
  return selectSummaryQueue(db)
    .where((eb) => eb(eb.refTuple('followers', 'id'), '<', sortKey))
    .limit(1)
    .executeTakeFirst();
}
