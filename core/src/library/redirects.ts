import { mergeRecords } from '../sync/merge.ts';
import { createEmptyRecord, type Entry } from '../sync/records.ts';
import type { LibraryState } from './state.ts';

/**
 * Merges each redirected entry into its target, so that an edit made on a device that had not
 * seen the redirect follows it. Returns the target entries that change.
 */
export function mergeRedirectedEntries(state: LibraryState): Entry[] {
  const changedEntries: Entry[] = [];
  for (const [targetId, sourceIds] of state.redirectSources) {
    const target = state.entries.get(targetId) ?? createEmptyRecord('entries', targetId);
    const sources = sourceIds.flatMap((id) => state.entries.get(id) ?? []);
    const merged = sources.reduce(mergeRecords, target);
    if (merged !== target) changedEntries.push(merged);
  }
  return changedEntries;
}
