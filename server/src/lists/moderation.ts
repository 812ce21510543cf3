import type { Database } from '../database/connection.ts';
import { lockUser } from '../database/lock-user.ts';
import type { Journal } from '../journal/journal.ts';
import { readListContent, type ListContent } from './list-content.ts';
import type { ListReport } from './reports.ts';
import { applySharingBan, applyTakedown, deleteReports } from './sanctions.ts';
import { findSharedListKey } from './shares.ts';

interface ReportedList extends ListContent {
  slug: string;
  /** Oldest first. */
  reports: ListReport[];
}

/** An unshared list is private, so its reports wait until it is shared again. */
function selectReportedLists(db: Database) {
  return db
    .selectFrom('listReports as report')
    .innerJoin('listShares as share', (join) =>
      join.onRef('share.userId', '=', 'report.userId').onRef('share.listId', '=', 'report.listId'),
    )
    .select((eb) => ['share.userId', 'share.listId', eb.fn.min('share.slug').as('slug')])
    .groupBy(['share.userId', 'share.listId']);
}

export async function countReportedLists(db: Database): Promise<number> {
  const { listCount } = await db
    .selectFrom(selectReportedLists(db).as('reported'))
    .select((eb) => eb.fn.countAll<number>().as('listCount'))
    .executeTakeFirstOrThrow();
  return listCount;
}

/** The first `limit` shared lists with open reports, longest waiting first. */
export async function listReportedLists(db: Database, limit: number): Promise<ReportedList[]> {
  const rows = await selectReportedLists(db)
    .orderBy((eb) => eb.fn.min('report.id'))
    .limit(limit)
    .execute();
  const reportedLists: ReportedList[] = [];
  for (const { slug, ...key } of rows) {
    const content = await readListContent(db, key);
    const reports = await db
      .selectFrom('listReports')
      .select(['reason', 'details', 'createdAt'])
      .where((eb) => eb.and(key))
      .orderBy('id')
      .execute();
    if (content) reportedLists.push({ ...content, slug, reports });
  }
  return reportedLists;
}

async function lockSharedList(transaction: Database, slug: string) {
  const key = await findSharedListKey(transaction, slug);
  if (key) await lockUser(transaction, key.userId);
  // The share may have been revoked while this transaction waited for the lock.
  return findSharedListKey(transaction, slug);
}

/** Returns false, with nothing changed, if `slug` is no longer shared. */
export async function takeDownList(transaction: Database, journal: Journal, slug: string) {
  const key = await lockSharedList(transaction, slug);
  if (!key) return false;
  await journal.appendWithdrawal(await applyTakedown(transaction, key));
  return true;
}

/** Returns false, with nothing changed, if `slug` is no longer shared. */
export async function banListOwner(transaction: Database, journal: Journal, slug: string) {
  const key = await lockSharedList(transaction, slug);
  if (!key) return false;
  await journal.appendWithdrawal(await applySharingBan(transaction, key.userId));
  return true;
}

/** Returns false if `slug` is no longer shared or has no open report. */
export async function dismissListReports(db: Database, slug: string): Promise<boolean> {
  const key = await findSharedListKey(db, slug);
  return key !== undefined && (await deleteReports(db, key)) > 0;
}
