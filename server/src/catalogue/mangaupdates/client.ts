import { z } from 'zod';
import { parseSeriesRecord, type SourceSeries } from './parse-record.ts';
import { createTransport, ResponseStatusError, type TransportOptions } from './transport.ts';

const REQUESTED_PAGE_SIZE = 100;

/** The filter fields of `POST /series/search`. */
export interface SearchFilter {
  type: string[];
  category?: string[];
  genre?: string[];
  exclude_genre: string[];
}

export interface SearchPage {
  totalHits: number;
  /** A malformed record is null. */
  records: (SourceSeries | null)[];
}

const searchResponseSchema = z.object({
  total_hits: z.int().min(0),
  results: z.array(z.object({ record: z.unknown() }).catch({ record: null })),
});

export type MangaUpdatesClient = ReturnType<typeof createMangaUpdatesClient>;

/** Each method resolves to null if its own resource is unusable, and rejects during an outage. */
export function createMangaUpdatesClient(options: TransportOptions) {
  const requestJson = createTransport(options);

  async function requestResource(path: string, signal: AbortSignal, body?: object) {
    try {
      return await requestJson(path, signal, body);
    } catch (error) {
      const status = error instanceof ResponseStatusError ? error.status : null;
      if (status === 429) throw error;
      // A second endpoint distinguishes one failing resource from an outage, which rejects here.
      if (status !== 404) await requestJson('/genres', signal);
      return null;
    }
  }

  return {
    /** Most read first; `page` starts at 1. */
    async searchSeries(
      filter: SearchFilter,
      page: number,
      signal: AbortSignal,
    ): Promise<SearchPage | null> {
      const json = await requestResource('/series/search', signal, {
        ...filter,
        page,
        perpage: REQUESTED_PAGE_SIZE,
        orderby: 'list_reading',
        include_rank_metadata: true,
      });
      const response = searchResponseSchema.safeParse(json).data;
      if (!response || (response.total_hits > 0 && response.results.length === 0)) return null;
      return {
        totalHits: response.total_hits,
        records: response.results.map(({ record }) => parseSeriesRecord(record)),
      };
    },

    async getSeries(id: number, signal: AbortSignal): Promise<SourceSeries | null> {
      const series = parseSeriesRecord(await requestResource(`/series/${id}`, signal));
      return series?.id === id ? series : null;
    },
  };
}
