import type { Series } from '@tracker/core/catalogue/series';
import { createSeriesDisplay, type SeriesDisplay } from '@tracker/core/library/series-display';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useLibrary } from './use-library.ts';
import { useRuntime } from './use-runtime.ts';

/** The device's copy of a catalogue series. */
export function useSeries(seriesId: string): Series | undefined {
  const { catalogue } = useRuntime();
  useEffect(() => {
    catalogue.loadSeries([seriesId]).catch(console.error);
  }, [catalogue, seriesId]);
  return useStore(catalogue.seriesStore, (seriesById) => seriesById.get(seriesId));
}

/** A map that comes to hold those of `seriesIds` that are on the device. */
export function useSeriesMap(seriesIds: readonly string[]): ReadonlyMap<string, Series> {
  const { catalogue } = useRuntime();
  useEffect(() => {
    catalogue.loadSeries(seriesIds).catch(console.error);
  }, [catalogue, seriesIds]);
  return useStore(catalogue.seriesStore);
}

export function useSeriesDisplay(seriesId: string): SeriesDisplay {
  const series = useSeries(seriesId);
  const customSeries = useLibrary((state) => state.customSeries.get(seriesId));
  const displayTitle = useLibrary((state) => state.entries.get(seriesId)?.displayTitle);
  return createSeriesDisplay(seriesId, { series, customSeries, displayTitle });
}
