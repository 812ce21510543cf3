import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import type { Note } from '../sync/records.ts';
import { createTextSchema, sanitizeText } from '../text.ts';
import { optionalChapterInputSchema } from './chapter-input.ts';
import { findEntry, getChapter, listNotes } from './selectors.ts';
import type { SeriesDisplay } from './series-display.ts';
import type { LibraryState } from './state.ts';

type PausedSeries = Pick<SeriesDisplay, 'id' | 'latestChapter'>;

/** Parses the Pause Note form. `notifyAtChapter` must be above `latestChapter`. */
export function createPauseFormSchema(latestChapter: number | null) {
  return z.object({
    text: z.string().transform(sanitizeText).pipe(createTextSchema(TEXT_LIMITS.note)),
    chapter: optionalChapterInputSchema,
    notifyAtChapter: optionalChapterInputSchema.refine(
      (chapter) => chapter === null || isChapterUpcoming(chapter, latestChapter),
    ),
  });
}
export type PauseDetails = z.output<ReturnType<typeof createPauseFormSchema>>;

function isChapterUpcoming(chapter: number, latestChapter: number | null): boolean {
  return chapter > (latestChapter ?? 0);
}

/** The newest note of `seriesId`, unless it was dismissed. */
export function findCurrentNote(state: LibraryState, seriesId: string): Note | undefined {
  const [newestNote] = listNotes(state, seriesId);
  return newestNote?.dismissed ? undefined : newestNote;
}

/** The entry's `notifyAtChapter`, unless that chapter is already out. */
export function findPendingReminder(state: LibraryState, series: PausedSeries): number | null {
  const chapter = findEntry(state, series.id)?.notifyAtChapter ?? null;
  return chapter !== null && isChapterUpcoming(chapter, series.latestChapter) ? chapter : null;
}

/** The saved details of a series on hold; for any other, a blank note at the current chapter. */
export function getInitialPauseDetails(state: LibraryState, series: PausedSeries): PauseDetails {
  const isOnHold = findEntry(state, series.id)?.status === 'on_hold';
  const note = isOnHold ? findCurrentNote(state, series.id) : undefined;
  return {
    text: note?.text ?? '',
    chapter: note ? note.chapter : getChapter(state, series.id) || null,
    notifyAtChapter: findPendingReminder(state, series),
  };
}
