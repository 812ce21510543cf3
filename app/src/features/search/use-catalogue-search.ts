import { useEffect, useState } from 'react';
import useSWR from 'swr';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { searchCatalogue } from '../../data/search/search-catalogue.ts';

const DEBOUNCE_MS = 250;

/** SWR stores each reply under its own query, so a slow old reply never replaces a newer one. */
export function useCatalogueSearch(queryText: string) {
  const runtime = useRuntime();
  const [debouncedText, setDebouncedText] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(queryText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [queryText]);

  const search = useSWR(
    debouncedText && ['search', debouncedText],
    async ([, text]: [string, string]) => ({
      queryText: text,
      ...(await searchCatalogue(runtime, text)),
    }),
    { keepPreviousData: true },
  );
  return {
    /** While `isPending`, the outcome of the previous query. */
    outcome: search.data,
    isPending: debouncedText !== queryText || search.isLoading,
    hasFailed: search.error !== undefined,
    retrySearch: () => void search.mutate(),
  };
}
