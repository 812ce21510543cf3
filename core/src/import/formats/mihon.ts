import type { ReadingStatus } from '../../sync/values.ts';
import { parseStatus } from '../fields/status.ts';
import type { ReportProgress } from '../../progress.ts';
import type { RawList, RawRow } from '../rows.ts';
import { createSourceIds, type SourceDatabase } from '../source-ids.ts';
import { decodeMihonBackup, type MihonManga } from './mihon-messages.ts';

interface Tracker {
  id: number;
  database?: SourceDatabase;
  statusByCode: Record<number, ReadingStatus>;
  /** Absent if it depends on the app's version. */
  ratingScale?: number;
}

const SHARED_STATUSES = { 1: 'reading', 2: 'completed', 3: 'on_hold', 4: 'dropped' } as const;

/** In order of precedence. The last is Kitsu. */
const TRACKERS: Tracker[] = [
  {
    id: 7,
    database: 'mangaupdates',
    statusByCode: { 0: 'reading', 1: 'plan', 2: 'completed', 3: 'dropped', 4: 'on_hold' },
    ratingScale: 10,
  },
  {
    id: 2,
    database: 'anilist',
    statusByCode: { ...SHARED_STATUSES, 5: 'plan', 6: 'reading' },
    ratingScale: 100,
  },
  {
    id: 1,
    database: 'mal',
    statusByCode: { ...SHARED_STATUSES, 6: 'plan', 7: 'reading' },
    ratingScale: 10,
  },
  { id: 3, statusByCode: { ...SHARED_STATUSES, 5: 'plan' } },
];
const KITSU_RATING_SCALES = [10, 20];

/** A 32-bit float has 7 significant digits: 100.2 is stored as 100.19999695. */
function roundFloat32(value: number): number {
  return Number(value.toPrecision(7));
}

function formatScore({ score, ratingScale }: { score: number; ratingScale?: number }): string {
  return ratingScale ? `${roundFloat32(score)}/${ratingScale}` : String(roundFloat32(score));
}

function convertManga(manga: MihonManga, line: number, categoryStatus?: ReadingStatus): RawRow {
  const trackings = TRACKERS.flatMap((tracker) => {
    const tracking = manga.trackings.find(({ trackerId }) => trackerId === tracker.id);
    return tracking ? { ...tracker, ...tracking } : [];
  });
  const [trackedStatus] = trackings.flatMap(
    ({ statusByCode, status }) => statusByCode[status] ?? [],
  );
  const ratedTracking = trackings.find(({ score }) => score > 0);
  const chapter = manga.trackings.reduce(
    (highest, tracking) => Math.max(highest, tracking.chapter),
    manga.highestReadChapter,
  );
  return {
    line,
    title: manga.title,
    otherNames: trackings.map(({ title }) => title),
    sourceIds: trackings.flatMap(({ database, legacyRemoteId, remoteId }) =>
      database ? createSourceIds(database, legacyRemoteId || remoteId) : [],
    ),
    status: trackedStatus ?? categoryStatus,
    chapter: roundFloat32(chapter),
    rating: ratedTracking && formatScore(ratedTracking),
    note: manga.notes,
    startedAt: trackings.find(({ startedAt }) => startedAt > 0)?.startedAt ?? manga.addedAt,
    lastReadAt: manga.lastReadAt || trackings.find(({ finishedAt }) => finishedAt > 0)?.finishedAt,
    refusal: manga.isFavorite ? undefined : { code: 'not_in_library' },
  };
}

export async function parseMihon(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<RawList> {
  const { mangaList, categories } = await decodeMihonBackup(bytes, reportProgress);
  const statusByOrder = new Map(categories.map(({ order, name }) => [order, parseStatus(name)]));
  const rows = mangaList.map((manga, index) => {
    const [categoryStatus] = manga.categoryOrders.flatMap(
      (order) => statusByOrder.get(order) ?? [],
    );
    return convertManga(manga, index + 1, categoryStatus);
  });
  return { format: 'mihon', rows, ratingScales: KITSU_RATING_SCALES };
}
