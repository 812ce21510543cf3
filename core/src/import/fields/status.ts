import { createNameKey } from '../../search/fold.ts';
import { READING_STATUSES, type ReadingStatus } from '../../sync/values.ts';

const STATUS_NAMES: Record<ReadingStatus, string> = {
  reading: `reading, current, currently reading, in progress, ongoing, started, rereading, repeating,
    following, active, caught up, up to date, reading list, en cours, en cours de lecture, en lecture,
    lecture en cours, lectures en cours, commencé, relecture, à jour`,
  on_hold: `on hold, hold, paused, pause, on pause, stalled, waiting, hiatus, on hiatus, on hold list,
    en pause, en attente, en hiatus, suspendu`,
  plan: `plan, plan to read, planned, planning, planning to read, ptr, tbr, to read, want to read,
    read later, wish, wish list, backlog, not started, unread, à lire, à commencer, prévu, planifié,
    envie, pas commencé, non lu, pal, pile à lire`,
  completed: `completed, complete, finished, done, read, complete list, terminé, fini, lu, achevé`,
  dropped: `dropped, drop, abandoned, dnf, unfinished, unfinished list, stopped, quit, gave up,
    abandonné, abandon, arrêté, stoppé`,
};

/** Removes the French feminine and plural endings, so that `terminées` equals `terminé`. */
function createStatusKey(text: string): string {
  return createNameKey(text).replace(/e{0,2}s?$/, '');
}

const STATUS_BY_KEY = new Map(
  READING_STATUSES.flatMap((status) =>
    STATUS_NAMES[status].split(',').map((name) => [createStatusKey(name), status] as const),
  ),
);

export function parseStatus(text: string): ReadingStatus | undefined {
  return STATUS_BY_KEY.get(createStatusKey(text));
}
