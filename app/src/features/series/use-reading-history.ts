import { summarizeHistory, type HistoryItem } from '@tracker/core/library/reading-history';
import { listHeadEvents, listLinkedSeriesIds } from '@tracker/core/library/selectors';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import type { Library } from '../../data/library/library.ts';
import { readRows } from '../../data/library/tables.ts';

// The query shares the write queue, so it waits for a pause in a run of taps.
const QUERY_DEBOUNCE_MS = 250;

async function readHistory(library: Library, seriesId: string): Promise<HistoryItem[]> {
  const seriesIds = listLinkedSeriesIds(library.getState(), seriesId);
  const events = await library.runQuery((database) =>
    readRows(
      database,
      'events',
      'WHERE series_id IN (SELECT value FROM json_each(?)) ORDER BY at, rowid',
      [JSON.stringify(seriesIds)],
    ),
  );
  return summarizeHistory(events);
}

export function useReadingHistory(seriesId: string): HistoryItem[] {
  const { library } = useRuntime();
  const headEvents = useLibrary(useShallow((state) => listHeadEvents(state, seriesId)));
  const [items, setItems] = useState<HistoryItem[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => {
      readHistory(library, seriesId).then(setItems, console.error);
    }, QUERY_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [library, seriesId, headEvents]);
  return items;
}
