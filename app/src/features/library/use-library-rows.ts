import {
  listLibraryRows,
  sortRows,
  type LibraryRow,
  type LibrarySort,
} from '@tracker/core/library/library-rows';
import { listEntries } from '@tracker/core/library/selectors';
import { createNameFilter } from '@tracker/core/search/name-filter';
import { useDeferredValue, useMemo, useState } from 'react';
import { useFocusedLibraryState } from '../../data/hooks/use-library.ts';
import { useSeriesMap } from '../../data/hooks/use-series.ts';

function listRowNames({ series }: LibraryRow): string[] {
  return series.title === series.names[0] ? series.names : [series.title, ...series.names];
}

/**
 * The library in `sort` order, and the rows of it with a name that matches `query`.
 * Each step is memoized by itself, so that a keystroke neither rebuilds nor sorts the rows.
 */
export function useLibraryRows(sort: LibrarySort, query: string) {
  const state = useFocusedLibraryState();
  const deferredQuery = useDeferredValue(query);
  const [filterByName] = useState(createNameFilter);

  const seriesIds = useMemo(() => listEntries(state).map(({ id }) => id), [state]);
  const seriesById = useSeriesMap(seriesIds);
  const rows = useMemo(() => listLibraryRows(state, seriesById), [state, seriesById]);
  const allRows = useMemo(() => sortRows(rows, sort), [rows, sort]);
  const matchingRows = useMemo(
    () => filterByName(allRows, deferredQuery, listRowNames),
    [filterByName, allRows, deferredQuery],
  );
  return { allRows, matchingRows };
}
