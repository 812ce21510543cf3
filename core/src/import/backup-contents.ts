import { EMPTY_LIBRARY, replaceRows, type LibraryState } from '../library/state.ts';
import { ACCOUNT_ROW_LIMITS } from '../limits.ts';
import type { ChangeSet } from '../sync/change-set.ts';
import { RECORD_KINDS } from '../sync/records.ts';
import { listActiveLists, listEntries } from '../library/selectors.ts';
import { ImportFileError } from './problems.ts';

/** What a backup holds, without its removal markers. */
export function summarizeBackup(rows: ChangeSet) {
  const state = replaceRows(EMPTY_LIBRARY, rows, []);
  return {
    seriesIds: listEntries(state).map(({ id }) => id),
    noteCount: (rows.notes ?? []).filter((note) => !note.removed).length,
    listCount: listActiveLists(state).length,
    eventCount: rows.events?.length ?? 0,
  };
}

/** Throws if `rows` fit an account by themselves, but not together with `state`. */
export function assertBackupFits(state: LibraryState, rows: ChangeSet): void {
  for (const kind of RECORD_KINDS) {
    const records = rows[kind] ?? [];
    const mergedCount = state[kind].size + records.filter(({ id }) => !state[kind].has(id)).length;
    if (mergedCount > Math.max(ACCOUNT_ROW_LIMITS[kind], records.length, state[kind].size)) {
      throw new ImportFileError('account_full');
    }
  }
}
