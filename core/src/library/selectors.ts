import { combineHeads, getFurthestChapter, type HeadEvent } from '../sync/chapter-progress.ts';
import {
  createEmptyRecord,
  PROFILE_ID,
  type Entry,
  type List,
  type Note,
  type Profile,
} from '../sync/records.ts';
import type { ReadingStatus } from '../sync/values.ts';
import type { LibraryState } from './state.ts';

const DEFAULT_PROFILE = createEmptyRecord('profiles', PROFILE_ID);

/** Follows the redirect of a custom series; any other id is returned unchanged. */
export function resolveSeriesId(state: Pick<LibraryState, 'customSeries'>, id: string): string {
  return state.customSeries.get(id)?.redirectTo ?? id;
}

/** `seriesId` and the ids of the custom series that redirect to it. */
export function listLinkedSeriesIds(
  state: Pick<LibraryState, 'redirectSources'>,
  seriesId: string,
): string[] {
  return [seriesId, ...(state.redirectSources.get(seriesId) ?? [])];
}

function isEntryActive(state: LibraryState, entry: Entry): boolean {
  return !entry.removed && resolveSeriesId(state, entry.id) === entry.id;
}

/** The entry of `seriesId`, unless it is removed or redirected. */
export function findEntry(state: LibraryState, seriesId: string): Entry | undefined {
  const entry = state.entries.get(seriesId);
  return entry && isEntryActive(state, entry) ? entry : undefined;
}

export function listEntries(state: LibraryState, status?: ReadingStatus): Entry[] {
  const entries: Entry[] = [];
  for (const entry of state.entries.values()) {
    if ((!status || entry.status === status) && isEntryActive(state, entry)) entries.push(entry);
  }
  return entries;
}

export function listHeadEvents(state: LibraryState, seriesId: string): HeadEvent[] {
  const linkedIds = listLinkedSeriesIds(state, seriesId);
  return combineHeads(linkedIds.flatMap((id) => state.progress.get(id) ?? []));
}

export function getChapter(state: LibraryState, seriesId: string): number {
  if (state.redirectSources.has(seriesId)) {
    return getFurthestChapter(listHeadEvents(state, seriesId));
  }
  return state.progress.get(seriesId)?.chapter ?? 0;
}

export function getProfile(state: Pick<LibraryState, 'profiles'>): Profile {
  return state.profiles.get(PROFILE_ID) ?? DEFAULT_PROFILE;
}

/** Pinned series in the reader's order; the index is the contiguous pin order. */
export function listPinnedIds(state: LibraryState): string[] {
  const resolvedIds = new Set(getProfile(state).pins.map((id) => resolveSeriesId(state, id)));
  return [...resolvedIds].filter((id) => findEntry(state, id)?.status === 'reading');
}

function compareByCreation(first: Note | List, second: Note | List): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

/** The pause notes of `seriesId`, newest first. */
export function listNotes(state: LibraryState, seriesId: string): Note[] {
  const linkedIds = new Set<string | null>(listLinkedSeriesIds(state, seriesId));
  return [...state.notes.values()]
    .filter((note) => !note.removed && linkedIds.has(note.seriesId))
    .sort((first, second) => compareByCreation(second, first));
}

/** The reader's lists, oldest first. */
export function listActiveLists(state: Pick<LibraryState, 'lists'>): List[] {
  return [...state.lists.values()].filter((list) => !list.removed).sort(compareByCreation);
}
