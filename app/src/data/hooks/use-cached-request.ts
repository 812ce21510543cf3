import useSWR, { type SWRConfiguration } from 'swr';
import type { ApiRequest } from '../api/http.ts';
import { readValue, writeValue } from '../sqlite/key-values.ts';
import { useRuntime } from './use-runtime.ts';

/**
 * SWR over a GET request whose last response is kept in SQLite.
 * Offline, `data` is that response and `error` is set. A null `request` fetches nothing.
 */
export function useCachedRequest<Result>(
  request: ApiRequest<Result> | null,
  options?: SWRConfiguration<Result, Error>,
) {
  const { api, library } = useRuntime();
  const key = request && JSON.stringify([request.path, request.query]);

  const stored = useSWR(key && ['stored', key], async ([, cacheKey]: [string, string]) => {
    const json = await library.runQuery((database) =>
      readValue(database, 'cached_responses', cacheKey),
    );
    return request?.schema.safeParse(json).data;
  });

  const fetchResponse =
    request &&
    (async (cacheKey: string) => {
      const response = await api.sendRequest(request);
      library
        .runQuery((database) => writeValue(database, 'cached_responses', cacheKey, response))
        .catch(console.warn);
      return response;
    });
  const remote = useSWR<Result, Error>(key, fetchResponse, options);

  const data = remote.data ?? stored.data;
  return {
    data,
    error: remote.error,
    isLoading: data === undefined && (stored.isLoading || (remote.isLoading && !remote.error)),
    refetch: () => remote.mutate(),
  };
}
