import { findEntry } from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';
import type { CustomSeries } from '../sync/records.ts';
import { createTitleKey } from './fields/text.ts';
import type { ImportRow } from './rows.ts';
import { haveConflictingIds, parseImportKey } from './source-ids.ts';

/** A stored custom series, or one that the import creates. */
export interface CustomTarget {
  id: string;
  stored?: CustomSeries;
  /** It, or the catalogue series that it redirects to, is in the library. */
  isActive: boolean;
  /** Grows as rows are assigned to it. */
  sourceIds: string[];
}

/** Finds the custom series that an earlier import, or an earlier row, made for a row. */
export function createCustomSeriesIndex(state: LibraryState) {
  const targetBySourceId = new Map<string, CustomTarget>();
  const targetByTitleKey = new Map<string, CustomTarget>();

  function addTarget(target: CustomTarget, titleKey: string): void {
    for (const sourceId of target.sourceIds) targetBySourceId.set(sourceId, target);
    // A row without ids belongs to the homonym without ids, if there is one.
    const homonym = targetByTitleKey.get(titleKey);
    const isPreferred = target.isActive && (!homonym?.isActive || target.sourceIds.length === 0);
    if (!homonym || isPreferred) targetByTitleKey.set(titleKey, target);
  }

  const storedTargets = [...state.customSeries.values()]
    .map((stored) => ({
      id: stored.id,
      stored,
      isActive: findEntry(state, stored.redirectTo ?? stored.id) !== undefined,
      sourceIds: parseImportKey(stored.importKey),
    }))
    .filter(({ isActive, stored }) => isActive || stored.redirectTo === null)
    // Active series are added last, so that they replace removed ones with the same ids.
    .sort((first, second) => Number(first.isActive) - Number(second.isActive));
  for (const target of storedTargets) addTarget(target, createTitleKey(target.stored.title));

  return {
    findTarget(row: ImportRow): CustomTarget | undefined {
      const homonym = targetByTitleKey.get(row.titleKey);
      // The reader's answer for one "Monster" says nothing about a "Monster" with an id of its own.
      const isHomonymUsable = !homonym?.stored?.redirectTo || row.sourceIds.length === 0;
      return [
        ...row.sourceIds.map((sourceId) => targetBySourceId.get(sourceId)),
        isHomonymUsable ? homonym : undefined,
      ].find((target) => target && !haveConflictingIds(target.sourceIds, row.sourceIds));
    },

    assignRow(target: CustomTarget, row: ImportRow): void {
      target.sourceIds = [...new Set([...target.sourceIds, ...row.sourceIds])];
      addTarget(target, row.titleKey);
    },
  };
}
