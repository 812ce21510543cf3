import { useIsFocused } from '@react-navigation/native';
import { rankingPageSchema, type RankingName, type RankingPage } from '@tracker/core/api/rankings';
import useSWRInfinite from 'swr/infinite';
import { useCachedRequest } from '../../data/hooks/use-cached-request.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useSeriesMap } from '../../data/hooks/use-series.ts';

export const FILLING_POLL_INTERVAL_MS = 5_000;

/** A paged ranking. Its first page is kept on the device, and polled while the server fills. */
export function useRanking(name: RankingName, genre?: string) {
  const { api } = useRuntime();
  const isFocused = useIsFocused();
  const createRequest = (cursor?: string) => ({
    path: `/v1/rankings/${name}`,
    query: { genre, cursor },
    schema: rankingPageSchema,
  });

  const firstPage = useCachedRequest(createRequest(), {
    refreshInterval: (page) =>
      isFocused && (!page || page.isFilling || page.results.length === 0)
        ? FILLING_POLL_INTERVAL_MS
        : 0,
  });
  const laterPages = useSWRInfinite<RankingPage, Error>(
    (_, previousPage: RankingPage | null) => {
      const cursor = (previousPage ?? firstPage.data)?.next;
      return cursor ? { name, genre, cursor } : null;
    },
    ({ cursor }: { cursor: string }) => api.sendRequest(createRequest(cursor)),
    { initialSize: 0, revalidateFirstPage: false },
  );

  const pages = firstPage.data ? [firstPage.data, ...(laterPages.data ?? [])] : [];
  // A series whose figures changed between two requests can be on both pages.
  const seriesById = new Map(
    pages.flatMap(({ results }) => results).map((series) => [series.id, series]),
  );
  // The stored first page can be older than the news that one of its series was hidden.
  const storedSeriesById = useSeriesMap(firstPage.data?.results.map(({ id }) => id) ?? []);
  const visibleSeries = [...seriesById.values()].filter(({ id, updatedAt }) => {
    const storedSeries = storedSeriesById.get(id);
    return !storedSeries?.hidden || storedSeries.updatedAt < updatedAt;
  });
  const hasNextPage = Boolean(pages.at(-1)?.next);
  return {
    seriesList: firstPage.data && visibleSeries,
    isLoading: firstPage.isLoading,
    isFilling: firstPage.data?.isFilling ?? false,
    error: firstPage.error,
    refetch: () => void firstPage.refetch(),
    hasNextPage,
    nextPageError: laterPages.error,
    loadNextPage: () => {
      if (hasNextPage && !laterPages.isValidating) void laterPages.setSize(pages.length);
    },
  };
}
