import type { LibraryAction } from '../library/edit.ts';
import { listEntries } from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';
import type { Entry } from '../sync/records.ts';

/** The entries that an import put on hold because of the free reading limit. */
export function listHeldEntries(state: LibraryState): Entry[] {
  return listEntries(state, 'on_hold').filter((entry) => entry.heldByLimit);
}

/** Moves them back to reading. `updatedAt` is kept, so that Continue keeps its order. */
export const resumeHeldEntries: LibraryAction = (state) => ({
  patches: listHeldEntries(state).map(({ id }) => ({
    kind: 'entries',
    id,
    fields: { status: 'reading', heldByLimit: false, notifyAtChapter: null, removed: false },
  })),
});
