import type { Config } from '../config.ts';
import { createCoverCache, type CoverCache } from '../covers/cover-cache.ts';

export interface CatalogueServices {
  coverCache: CoverCache;
}

export function createCatalogueServices(config: Config): CatalogueServices {
  return {
    coverCache: createCoverCache({
      directory: config.COVER_DIRECTORY,
      allowedOrigins: config.COVER_ORIGINS,
    }),
  };
}
