import type { LibraryState } from '../library/state.ts';
import { createCustomSeriesId, isCustomSeriesId } from '../sync/values.ts';
import { createCustomSeriesIndex, type CustomTarget } from './custom-series-index.ts';
import type { RowMatch } from './match-rows.ts';
import type { ImportRow } from './rows.ts';
import { findMangaUpdatesId } from './source-ids.ts';

export type RowOutcome = 'matched' | 'review' | 'custom' | 'merged';

/** Index in the list of matches to the chosen catalogue series, or null for a custom series. */
export type SeriesChoices = ReadonlyMap<number, string | null>;

export interface AssignedRow {
  /** The index in the list of matches. */
  index: number;
  row: ImportRow;
  /** A row in review keeps that outcome once it is answered; unanswered, it is a custom series. */
  outcome: RowOutcome;
  seriesId: string;
  /** The custom series itself, or the record that redirects this row to a chosen series. */
  customTarget?: CustomTarget;
}

function getOutcome(seriesId: string, needsReview: boolean, isDuplicate: boolean): RowOutcome {
  if (needsReview) return 'review';
  if (isDuplicate) return 'merged';
  return isCustomSeriesId(seriesId) ? 'custom' : 'matched';
}

/** True if the reader already tracks the row as `target`, so that it is not added a second time. */
function isTrackedAs({ row, seriesId }: RowMatch, target?: CustomTarget): boolean {
  if (!target?.isActive) return false;
  // A MangaUpdates id outweighs a shared title.
  const isMatchedById = findMangaUpdatesId(row.sourceIds) === seriesId;
  return !isMatchedById || findMangaUpdatesId(target.sourceIds) === seriesId;
}

/** Decides which library entry each row belongs to. */
export function assignRows(
  state: LibraryState,
  matches: readonly RowMatch[],
  choices: SeriesChoices,
  createId: () => string,
): AssignedRow[] {
  const customIndex = createCustomSeriesIndex(state);
  const createTarget = (row: ImportRow): CustomTarget => ({
    id: createCustomSeriesId(createId()),
    isActive: false,
    sourceIds: row.sourceIds,
  });

  function assignToCustomSeries(row: ImportRow, target = createTarget(row)) {
    customIndex.assignRow(target, row);
    return { row, seriesId: target.stored?.redirectTo ?? target.id, customTarget: target };
  }

  function assignRow(match: RowMatch, choice: string | null | undefined, known?: CustomTarget) {
    const { row, seriesId, suggestions } = match;
    if (choice === null) {
      return assignToCustomSeries(row, known?.stored?.redirectTo ? undefined : known);
    }
    if (choice !== undefined) {
      const chosenRow = suggestions.find(({ series }) => series.id === choice)?.row ?? row;
      const isRemembered = choice === seriesId || choice === known?.stored?.redirectTo;
      return {
        row: { ...chosenRow, title: row.title },
        seriesId: choice,
        customTarget: isRemembered ? undefined : createTarget(row),
      };
    }
    return seriesId && !isTrackedAs(match, known)
      ? { row, seriesId }
      : assignToCustomSeries(row, known);
  }

  const assignedIds = new Set<string>();
  return matches.map((match, index) => {
    const known = customIndex.findTarget(match.row);
    const assignment = assignRow(match, choices.get(index), known);
    const needsReview = !match.seriesId && match.suggestions.length > 0 && !known?.isActive;
    const isDuplicate = assignedIds.has(assignment.seriesId);
    assignedIds.add(assignment.seriesId);
    return {
      ...assignment,
      index,
      outcome: getOutcome(assignment.seriesId, needsReview, isDuplicate),
    };
  });
}
