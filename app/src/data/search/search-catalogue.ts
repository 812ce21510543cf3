import {
  MAX_QUERY_LENGTH,
  searchResponseSchema,
  type SearchResult,
} from '@tracker/core/api/search';
import type { Runtime } from '../runtime.ts';
import { searchDevice } from './search-device.ts';

const SERVER_TIMEOUT_MS = 3_000;

interface SearchOutcome {
  results: SearchResult[];
  /** The results come from the device, because the server failed or timed out. */
  isLimited: boolean;
}

/** Resolves to null after an error or a timeout. The timeout also covers opening a session. */
function searchServer(api: Runtime['api'], queryText: string): Promise<SearchResult[] | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), SERVER_TIMEOUT_MS);
    api
      .sendRequest({
        path: '/v1/search',
        query: { q: queryText },
        schema: searchResponseSchema,
        timeoutMs: SERVER_TIMEOUT_MS,
      })
      .then(({ results }) => resolve(results))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Searches the server, and falls back to the device's copy of the catalogue. */
export async function searchCatalogue(
  { api, catalogue }: Pick<Runtime, 'api' | 'catalogue'>,
  queryText: string,
): Promise<SearchOutcome> {
  const truncatedText = queryText.slice(0, MAX_QUERY_LENGTH);
  const serverResults = await searchServer(api, truncatedText);
  if (serverResults) return { results: serverResults, isLimited: false };
  return { results: await searchDevice(catalogue, truncatedText), isLimited: true };
}
