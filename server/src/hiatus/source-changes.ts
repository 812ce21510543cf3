import type { PubStatus } from '@tracker/core/catalogue/series';
import type { Database } from '../database/connection.ts';
import { recordChapterReleases } from '../notifications/digest.ts';
import { queueChapterReminders } from '../notifications/queue-notices.ts';
import { closePendingReports } from './reports.ts';
import { announceReturn } from './returns.ts';

// Editors at the source revert each other. Without a new chapter, a return this soon is the same one.
const REPEATED_RETURN_WINDOW_MS = 7 * 86_400_000;

interface SourceChange {
  seriesId: number;
  previous: { sourcePubStatus: PubStatus; latestChapter: number | null };
  current: { sourcePubStatus: PubStatus; latestChapter: number | null };
}

/** The first chapter count that the source gives for a series is not a release. */
function findChapterRelease({ seriesId, previous, current }: SourceChange, foundAt: Date) {
  const previousChapter = previous.latestChapter;
  const chapter = current.latestChapter;
  if (previousChapter === null || chapter === null || chapter <= previousChapter) return null;
  return { seriesId, chapter, previousChapter, foundAt };
}

async function handleHiatusEnd(transaction: Database, change: SourceChange, now: Date) {
  const { seriesId, current } = change;
  const { returnConfirmed, returnedAt, pubStatusOverride } = await transaction
    .selectFrom('series')
    .select(['returnConfirmed', 'returnedAt', 'pubStatusOverride'])
    .where('id', '=', seriesId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (returnConfirmed || pubStatusOverride) return;

  const hasNewChapter = findChapterRelease(change, now) !== null;
  const hasResumed =
    current.sourcePubStatus === 'ongoing' ||
    (current.sourcePubStatus === 'finished' && hasNewChapter);
  const isRepeat =
    !hasNewChapter &&
    returnedAt !== null &&
    now.getTime() - returnedAt.getTime() < REPEATED_RETURN_WINDOW_MS;

  if (hasResumed && !isRepeat) await announceReturn(transaction, seriesId, now);
  else
    await closePendingReports(
      transaction,
      { seriesId },
      hasResumed ? 'confirmed' : 'rejected',
      now,
    );
}

async function handleStatusChanges(transaction: Database, changes: SourceChange[], now: Date) {
  if (changes.length === 0) return;
  for (const change of changes) {
    if (change.previous.sourcePubStatus === 'hiatus')
      await handleHiatusEnd(transaction, change, now);
  }
  const seriesIds = changes.map(({ seriesId }) => seriesId);
  await transaction
    .updateTable('series')
    .set({ returnConfirmed: false })
    .where('id', 'in', seriesIds)
    .where('returnConfirmed', '=', true)
    .where('sourcePubStatus', '!=', 'hiatus')
    .execute();
}

async function handleChapterChanges(
  transaction: Database,
  changes: readonly SourceChange[],
  now: Date,
) {
  const releases = changes.flatMap((change) => findChapterRelease(change, now) ?? []);
  if (releases.length === 0) return;
  const seriesIds = releases.map(({ seriesId }) => seriesId);
  await recordChapterReleases(transaction, releases);
  await queueChapterReminders(transaction, now, seriesIds);
}

/** The catalogue sync calls it in its transaction, after updating the series rows. */
export async function handleSourceChanges(
  transaction: Database,
  changes: readonly SourceChange[],
  now: Date,
): Promise<void> {
  const statusChanges = changes.filter(
    ({ previous, current }) => previous.sourcePubStatus !== current.sourcePubStatus,
  );
  await handleStatusChanges(transaction, statusChanges, now);
  await handleChapterChanges(transaction, changes, now);
}
