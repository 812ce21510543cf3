import { RANKING_PAGE_SIZE } from '@tracker/core/api/rankings';
import type { TasteEntry } from '@tracker/core/explore/for-you';
import { useId } from 'react';
import useSWRImmutable from 'swr/immutable';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { computeSuggestions } from '../../data/search/suggestions.ts';
import { useCatalogueStatus } from '../catalogue/use-catalogue-status.ts';

/**
 * The ranking is recomputed on mount, after a rating or a drop, and as the catalogue downloads.
 * Adding a series does not recompute it, so that no tile moves between two taps.
 */
export function useSuggestions(entries: readonly TasteEntry[]) {
  const { catalogue } = useRuntime();
  const { seriesCount } = useCatalogueStatus();
  const mountId = useId();
  const ratingsKey = entries
    .filter(({ rating, status }) => rating !== null || status === 'dropped')
    .map(({ id, rating, status }) => [id, rating, status === 'dropped'].join(':'))
    .join();

  const request = useSWRImmutable(
    ['suggestions', mountId, seriesCount, ratingsKey],
    async () => {
      const suggestions = await computeSuggestions(catalogue, entries);
      return { suggestions, items: await suggestions.readRange(0, RANKING_PAGE_SIZE) };
    },
    { keepPreviousData: true },
  );

  function loadNextPage(): void {
    if (!request.data || request.isLoading) return;
    const { suggestions, items } = request.data;
    if (items.length >= suggestions.totalCount) return;
    suggestions
      .readRange(items.length, items.length + RANKING_PAGE_SIZE)
      .then((page) =>
        request.mutate({ suggestions, items: [...items, ...page] }, { revalidate: false }),
      )
      .catch(console.warn);
  }

  return {
    items: request.data?.items,
    hasFailed: request.error !== undefined,
    loadNextPage,
    recomputeSuggestions: () => void request.mutate(),
  };
}
