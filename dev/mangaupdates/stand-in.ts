import { createCatalogueServices } from '@tracker/server/catalogue/services';
import type { StandInOptions } from '../stack/stand-in.ts';
import { renderCover } from './covers/render-cover.ts';

/** `empty` lists nothing and starts no fill, for tests that insert their own series. */
export type CatalogueChoice =
  | { kind: 'empty' }
  | { kind: 'sample'; seriesCount?: number }
  | { kind: 'file'; path: string }
  | { kind: 'live' };

// SCAFFOLD: returns a StandIn, createServices(config), and whatever tests need to drive it.
export async function createMangaUpdatesStandIn({
  http,
  standInUrl,
}: StandInOptions & { catalogue: CatalogueChoice }) {
  http.get<{ Querystring: { title: string } }>('/covers/:id.jpg', async ({ query }, reply) =>
    reply.type('image/jpeg').send(await renderCover(query)),
  );
  return { settings: { COVER_ORIGINS: standInUrl }, createServices: createCatalogueServices };
}
