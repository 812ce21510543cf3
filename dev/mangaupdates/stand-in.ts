import { createCatalogueServices } from '@tracker/server/catalogue/services';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { StandInOptions } from '../stack/stand-in.ts';
import {
  catalogueLineSchema,
  readCatalogueFile,
  type CatalogueLine,
  type CatalogueLineInput,
} from './catalogue-file.ts';
import { renderCover } from './covers/render-cover.ts';
import { buildDetailRecord, listSourceGenres } from './records.ts';
import { generateSampleSeries } from './sample/generate-sample.ts';
import { searchLines, searchRequestSchema } from './search.ts';

const API_PREFIX = '/mangaupdates/v1';

/** `empty` lists nothing and starts no fill, for tests that insert their own series. */
export type CatalogueChoice =
  | { kind: 'empty' }
  | { kind: 'sample'; seriesCount?: number }
  | { kind: 'file'; path: string }
  | { kind: 'live' };

/** Runs before each API request. If it sends a reply, that replaces the normal response. */
type Interceptor = (request: FastifyRequest, reply: FastifyReply) => unknown;

type LinesById = ReadonlyMap<number, CatalogueLine>;

function loadLines(catalogue: CatalogueChoice): CatalogueLine[] {
  if (catalogue.kind === 'sample') return generateSampleSeries(catalogue.seriesCount);
  return catalogue.kind === 'file' ? readCatalogueFile(catalogue.path) : [];
}

function registerApiRoutes(api: FastifyInstance, linesById: LinesById, standInUrl: string): void {
  api.post('/series/search', async ({ body }, reply) => {
    const { data: request, error } = searchRequestSchema.safeParse(body);
    if (request) return searchLines([...linesById.values()], request, standInUrl);
    const reason = 'Field Validation Error';
    return reply.code(400).send({ status: 'exception', reason, context: error.issues });
  });

  api.get<{ Params: { id: string } }>('/series/:id', async ({ params }, reply) => {
    const line = linesById.get(Number(params.id));
    return line ? buildDetailRecord(line, standInUrl) : reply.code(404).send();
  });

  api.get('/genres', async () => {
    const genres = new Set([...linesById.values()].flatMap(listSourceGenres));
    return [...genres].map((genre, index) => ({ id: index + 1, genre }));
  });
}

/** Serves any id; `?title=` names a series that the stand-in does not list. */
function registerCoverRoute(http: FastifyInstance, linesById: LinesById): void {
  http.get<{ Params: { id: string }; Querystring: { title?: string } }>(
    '/covers/:id.jpg',
    async ({ params, query }, reply) => {
      const line = linesById.get(Number(params.id));
      const title = String(query.title ?? line?.title ?? params.id);
      return reply.type('image/jpeg').send(await renderCover({ ...line, title }));
    },
  );
}

export async function createMangaUpdatesStandIn({
  http,
  standInUrl,
  catalogue,
}: Pick<StandInOptions, 'http' | 'standInUrl'> & { catalogue: CatalogueChoice }) {
  const linesById = new Map(loadLines(catalogue).map((line) => [line.muId, line]));
  let interceptor: Interceptor | null = null;

  registerCoverRoute(http, linesById);
  await http.register(
    async (api) => {
      api.addHook('preHandler', async (request, reply) => interceptor?.(request, reply));
      registerApiRoutes(api, linesById, standInUrl);
    },
    { prefix: API_PREFIX },
  );

  const standInSettings: Record<string, string> = {
    MANGAUPDATES_URL: standInUrl + API_PREFIX,
    MANGAUPDATES_REQUEST_INTERVAL_MS: '0',
    CATALOGUE_SYNC: catalogue.kind === 'empty' ? 'off' : 'on',
    COVER_ORIGINS: standInUrl,
  };
  return {
    settings: catalogue.kind === 'live' ? {} : standInSettings,
    createServices: createCatalogueServices,
    countSeries: () => linesById.size,

    /** Adds a series to the source, or replaces the one with the same `muId`. */
    putSeries(line: CatalogueLineInput): void {
      linesById.set(line.muId, catalogueLineSchema.parse(line));
    },

    setInterceptor(nextInterceptor: Interceptor | null): void {
      interceptor = nextInterceptor;
    },

    /** Removes every series and the interceptor. */
    resetSource(): void {
      linesById.clear();
      interceptor = null;
    },
  };
}
