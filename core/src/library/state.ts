import { countRows, type ChangeSet } from '../sync/change-set.ts';
import type { ChapterProgress } from '../sync/chapter-progress.ts';
import {
  RECORD_KINDS,
  type CustomSeries,
  type RecordKind,
  type RecordOf,
} from '../sync/records.ts';
import { findEntry, listEntries } from './selectors.ts';

/**
 * Immutable snapshot of one reader's records, removal markers included.
 * A map keeps its identity until one of its rows changes.
 */
export type LibraryState = {
  readonly [Kind in RecordKind]: ReadonlyMap<string, RecordOf<Kind>>;
} & {
  readonly progress: ReadonlyMap<string, ChapterProgress>;
  /** Catalogue series id to the ids of the custom series that redirect to it. */
  readonly redirectSources: ReadonlyMap<string, readonly string[]>;
  /** Series in status reading. It keeps its identity through a +1. */
  readonly readingIds: ReadonlySet<string>;
};

export const EMPTY_LIBRARY: LibraryState = {
  customSeries: new Map(),
  entries: new Map(),
  notes: new Map(),
  lists: new Map(),
  listItems: new Map(),
  profiles: new Map(),
  unlocks: new Map(),
  progress: new Map(),
  redirectSources: new Map(),
  readingIds: new Set(),
};

function replaceById<Row extends { id: string }>(
  rowsById: ReadonlyMap<string, Row>,
  rows: readonly Row[] = [],
): ReadonlyMap<string, Row> {
  if (rows.length === 0) return rowsById;
  const updated = new Map(rowsById);
  for (const row of rows) updated.set(row.id, row);
  return updated;
}

function indexRedirects(customSeries: Iterable<CustomSeries>): Map<string, string[]> {
  const sourcesByTarget = new Map<string, string[]>();
  for (const { id, redirectTo } of customSeries) {
    if (redirectTo)
      sourcesByTarget.set(redirectTo, [...(sourcesByTarget.get(redirectTo) ?? []), id]);
  }
  return sourcesByTarget;
}

/** Returns `state` with the given, already merged rows in place of those with the same ids. */
export function replaceRows(
  state: LibraryState,
  changes: ChangeSet,
  progress: readonly ChapterProgress[],
): LibraryState {
  if (countRows(changes) + progress.length === 0) return state;
  const records = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, replaceById<{ id: string }>(state[kind], changes[kind])]),
  );
  const next = { ...state, ...records, progress: replaceById(state.progress, progress) };
  if (next.customSeries !== state.customSeries) {
    next.redirectSources = indexRedirects(next.customSeries.values());
  }
  const changedSeries = [...(changes.entries ?? []), ...(changes.customSeries ?? [])];
  const isReading = (id: string) => findEntry(next, id)?.status === 'reading';
  if (changedSeries.some(({ id }) => isReading(id) !== state.readingIds.has(id))) {
    next.readingIds = new Set(listEntries(next, 'reading').map(({ id }) => id));
  }
  return next;
}
