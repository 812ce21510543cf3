import { createSeriesDisplay } from '@tracker/core/library/series-display';
import type { TopFiveSlots } from '@tracker/core/profile/top-five';
import type { ImageRef } from 'expo-image';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import type { Runtime } from '../../data/runtime.ts';
import { loadCover } from './load-cover.ts';

export interface CardTile {
  title: string;
  cover: ImageRef | null;
  /** The series has a cover, and it could not be loaded. */
  hasCoverFailed: boolean;
}

async function loadTile({ library, catalogue }: Runtime, seriesId: string): Promise<CardTile> {
  await catalogue.loadSeries([seriesId]).catch(console.warn);
  const { customSeries, entries } = library.getState();
  const series = createSeriesDisplay(seriesId, {
    series: catalogue.seriesStore.getState().get(seriesId),
    customSeries: customSeries.get(seriesId),
    displayTitle: entries.get(seriesId)?.displayTitle,
  });
  const cover = await loadCover(series);
  const hasCoverUrl = Boolean(series.coverUrl ?? series.sourceCoverUrl);
  return { title: series.title, cover, hasCoverFailed: hasCoverUrl && !cover };
}

/** `tiles` is null until every cover has loaded, failed or timed out. A null tile is blank. */
export function useCardTiles(slots: TopFiveSlots) {
  const runtime = useRuntime();
  const [retryCount, setRetryCount] = useState(0);
  // On a new device a series can arrive after its entry; the tiles are then loaded again.
  const knownSeriesCount = useStore(
    runtime.catalogue.seriesStore,
    (seriesById) => slots.filter((id) => id && seriesById.has(id)).length,
  );
  const requestKey = JSON.stringify([slots, knownSeriesCount, retryCount]);
  const [result, setResult] = useState<{ requestKey: string; tiles: (CardTile | null)[] }>();

  useEffect(() => {
    let isCurrent = true;
    void Promise.all(slots.map(async (id) => (id ? loadTile(runtime, id) : null))).then((tiles) => {
      if (isCurrent) setResult({ requestKey, tiles });
    });
    return () => {
      isCurrent = false;
    };
  }, [runtime, slots, requestKey]);

  return {
    tiles: result?.requestKey === requestKey ? result.tiles : null,
    reloadTiles: () => setRetryCount((count) => count + 1),
  };
}
