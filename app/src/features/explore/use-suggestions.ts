import { RANKING_PAGE_SIZE } from '@tracker/core/api/rankings';
import type { TasteEntry } from '@tracker/core/explore/for-you';
import { useEffect } from 'react';
import useSWRImmutable from 'swr/immutable';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { computeSuggestions } from '../../data/search/suggestions.ts';
import { useCatalogueStatus } from '../catalogue/use-catalogue-status.ts';

/**
 * The ranking is recomputed on mount, after a rating or a drop, and when the catalogue download
 * begins and ends. Adding a series does not recompute it, so that no tile moves between two taps.
 */
export function useSuggestions(entries: readonly TasteEntry[]) {
  const { catalogue } = useRuntime();
  const { isComplete, seriesCount } = useCatalogueStatus();
  const hasSeries = seriesCount > 0;
  const ratingsKey = entries
    .filter(({ rating, status }) => rating !== null || status === 'dropped')
    .map(({ id, rating, status }) => [id, rating, status === 'dropped'].join(':'))
    .join();

  async function readFirstPage() {
    const suggestions = await computeSuggestions(catalogue, entries);
    return { suggestions, items: await suggestions.readRange(0, RANKING_PAGE_SIZE) };
  }
  const request = useSWRImmutable('suggestions', readFirstPage, { revalidateOnMount: false });
  const { mutate } = request;
  useEffect(() => {
    void mutate();
  }, [mutate, ratingsKey, hasSeries, isComplete]);

  function loadNextPage(): void {
    if (!request.data || request.isValidating) return;
    const { suggestions, items } = request.data;
    if (items.length >= suggestions.totalCount) return;
    const extendedData = suggestions
      .readRange(items.length, items.length + RANKING_PAGE_SIZE)
      .then((page) => ({ suggestions, items: [...items, ...page] }));
    mutate(extendedData, { revalidate: false }).catch(console.warn);
  }

  return {
    items: request.data?.items,
    hasFailed: request.error !== undefined,
    loadNextPage,
    recomputeSuggestions: () => void mutate(),
  };
}
