import type { Config } from '../config.ts';
import { createCoverCache, type CoverCache } from '../covers/cover-cache.ts';
import { createMangaUpdatesClient, type MangaUpdatesClient } from './mangaupdates/client.ts';

export interface CatalogueServices {
  mangaUpdates: MangaUpdatesClient;
  coverCache: CoverCache;
}

export function createCatalogueServices(config: Config): CatalogueServices {
  return {
    mangaUpdates: createMangaUpdatesClient({
      baseUrl: config.MANGAUPDATES_URL,
      requestIntervalMs: config.MANGAUPDATES_REQUEST_INTERVAL_MS,
    }),
    coverCache: createCoverCache({
      directory: config.COVER_DIRECTORY,
      allowedOrigins: config.COVER_ORIGINS,
    }),
  };
}
