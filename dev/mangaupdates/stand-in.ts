import { createCatalogueServices } from '@tracker/server/catalogue/services';
import type { StandInOptions } from '../stack/stand-in.ts';

/** `empty` lists nothing and starts no fill, for tests that insert their own series. */
export type CatalogueChoice =
  | { kind: 'empty' }
  | { kind: 'sample'; seriesCount?: number }
  | { kind: 'file'; path: string }
  | { kind: 'live' };

// SCAFFOLD: returns a StandIn, createServices(config), and whatever tests need to drive it.
export async function createMangaUpdatesStandIn(
  _options: StandInOptions & { catalogue: CatalogueChoice },
) {
  return { settings: {}, createServices: createCatalogueServices };
}
