import type { ChapterEvent } from './chapter-event.ts';

export type HeadEvent = Pick<ChapterEvent, 'id' | 'from' | 'to' | 'source'>;

/** Cache over the events of one series; it is updated without reading that series' history. */
export interface ChapterProgress {
  /** The series id. */
  id: string;
  /** The highest `to` among `heads`. */
  chapter: number;
  /** Events that no event of this series replaces. */
  heads: HeadEvent[];
  /** Replaced ids that are not stored for this series: not yet received, or redirected to it. */
  danglingIds: string[];
}

export function createEmptyProgress(seriesId: string): ChapterProgress {
  return { id: seriesId, chapter: 0, heads: [], danglingIds: [] };
}

export function getFurthestChapter(heads: readonly HeadEvent[]): number {
  return heads.reduce((chapter, head) => Math.max(chapter, head.to), 0);
}

/**
 * Adds an event that is not stored yet. The result does not depend on the order of arrival.
 * `seriesIdByEventId` must cover the stored events that `event.replaces` names.
 */
export function advanceProgress(
  progress: ChapterProgress,
  event: ChapterEvent,
  seriesIdByEventId: ReadonlyMap<string, string>,
): ChapterProgress {
  const replacedIds = new Set(event.replaces);
  const heads = progress.heads.filter((head) => !replacedIds.has(head.id));
  const danglingIds = new Set(progress.danglingIds);

  const isAlreadyReplaced = danglingIds.delete(event.id);
  if (!isAlreadyReplaced) {
    heads.push({ id: event.id, from: event.from, to: event.to, source: event.source });
  }
  for (const replacedId of replacedIds) {
    if (seriesIdByEventId.get(replacedId) !== event.seriesId) danglingIds.add(replacedId);
  }
  return {
    id: progress.id,
    chapter: getFurthestChapter(heads),
    heads,
    danglingIds: [...danglingIds],
  };
}

/** The heads of a series together with the custom series that redirect to it. */
export function combineHeads(progresses: readonly ChapterProgress[]): HeadEvent[] {
  const replacedIds = new Set(progresses.flatMap((progress) => progress.danglingIds));
  return progresses.flatMap(({ heads }) => heads).filter((head) => !replacedIds.has(head.id));
}

/** The event ids to look up in storage before merging `events`. */
export function listReferencedEventIds(events: readonly ChapterEvent[]): string[] {
  return [...new Set(events.flatMap((event) => [event.id, ...event.replaces]))];
}
