import { seriesSchema, type Series } from '@tracker/core/catalogue/series';
import { isCustomSeriesId } from '@tracker/core/sync/values';
import { useEffect } from 'react';
import useSWR from 'swr';
import { useRuntime } from '../../data/hooks/use-runtime.ts';

// Measured from the first response. The server normally has the details within three seconds.
const PENDING_DETAILS_POLL_TIMES_MS = [1_000, 2_500, 5_000, 10_000, 20_000, 60_000];

/** Refreshes the device's copy of a catalogue series; read the result with `useSeries`. */
export function useSeriesRefresh(seriesId: string) {
  const { api, catalogue } = useRuntime();
  const { data, isLoading, error, mutate } = useSWR<Series, Error>(
    isCustomSeriesId(seriesId) ? null : `/v1/series/${encodeURIComponent(seriesId)}`,
    async (path: string) => {
      const series = await api.sendRequest({ path, schema: seriesSchema });
      await catalogue.saveSeries([series]);
      return series;
    },
  );

  const shouldPoll = Boolean(data?.detailsPending) && !error;
  useEffect(() => {
    if (!shouldPoll) return;
    const timers = PENDING_DETAILS_POLL_TIMES_MS.map((delayMs) =>
      setTimeout(() => void mutate(), delayMs),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [shouldPoll, seriesId, mutate]);

  return { isLoading, error, refetch: () => mutate() };
}
