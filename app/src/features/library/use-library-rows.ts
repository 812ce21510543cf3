import { useFocusEffect } from '@react-navigation/native';
import type { Series } from '@tracker/core/catalogue/series';
import {
  listLibraryRows,
  sortRows,
  type LibraryRow,
  type LibrarySort,
} from '@tracker/core/library/library-rows';
import { listEntries } from '@tracker/core/library/selectors';
import type { LibraryState } from '@tracker/core/library/state';
import { createNameFilter } from '@tracker/core/search/name-filter';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useFocusedLibraryState } from '../../data/hooks/use-library.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';

/** The series of every entry, updated only while the screen is focused; null until first loaded. */
function useEntrySeries(state: LibraryState) {
  const { catalogue } = useRuntime();
  const [seriesById, setSeriesById] = useState<ReadonlyMap<string, Series> | null>(null);
  useFocusEffect(
    useCallback(() => {
      void catalogue
        .loadSeries(listEntries(state).map(({ id }) => id))
        .catch(console.error)
        .then(() => setSeriesById(catalogue.seriesStore.getState()));
      return catalogue.seriesStore.subscribe((nextSeries) => setSeriesById(nextSeries));
    }, [catalogue, state]),
  );
  return seriesById;
}

function listRowNames({ series }: LibraryRow): string[] {
  return series.title === series.names[0] ? series.names : [series.title, ...series.names];
}

/**
 * The library in `sort` order, and the rows of it with a name that matches `query`.
 * Each step is memoized by itself, so that a keystroke neither rebuilds nor sorts the rows.
 */
export function useLibraryRows(sort: LibrarySort, query: string) {
  const state = useFocusedLibraryState();
  const seriesById = useEntrySeries(state);
  const deferredQuery = useDeferredValue(query);
  const [filterByName] = useState(createNameFilter);

  const rows = useMemo(
    () => (seriesById ? listLibraryRows(state, seriesById) : []),
    [state, seriesById],
  );
  const allRows = useMemo(() => sortRows(rows, sort), [rows, sort]);
  const matchingRows = useMemo(
    () => filterByName(allRows, deferredQuery, listRowNames),
    [filterByName, allRows, deferredQuery],
  );
  return { isLoading: seriesById === null, allRows, matchingRows };
}
