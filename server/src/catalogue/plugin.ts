import compress from '@fastify/compress';
import {
  feedPageSchema,
  feedQuerySchema,
  seriesLookupRequestSchema,
  seriesLookupResponseSchema,
} from '@tracker/core/api/catalogue';
import { catalogueSeriesIdSchema, seriesSchema } from '@tracker/core/catalogue/series';
import { z } from 'zod';
import type { FeaturePlugin } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import type { RateLimit } from '../http/rate-limits.ts';
import { readFeedPage } from './feed.ts';
import { serializeSeries } from './serialize-series.ts';
import { enqueueOpenedSeries } from './sync/detail-queue.ts';
import { registerCatalogueSync } from './sync/register-sync.ts';

const PAGE_RATE_LIMIT: RateLimit = { per: 'user', maxRequests: 1_500, windowSeconds: 3_600 };

export const cataloguePlugin: FeaturePlugin = async (app, { context }) => {
  const { db, config } = context;
  if (config.CATALOGUE_SYNC) await registerCatalogueSync(app, context);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });

  app.get(
    '/v1/series/:id',
    {
      config: { access: 'reader' },
      compress: false,
      schema: {
        summary: 'Get a series, and request its details first if they are pending',
        params: z.object({ id: catalogueSeriesIdSchema }),
        response: { 200: seriesSchema },
      },
    },
    async ({ params }) => {
      const row = await db
        .selectFrom('series')
        .selectAll()
        .where('id', '=', Number(params.id))
        .executeTakeFirst();
      if (!row) throw new HttpError(404, 'not_found', `No series has id ${params.id}`);
      const series = serializeSeries(row, config.PUBLIC_URL);
      if (series.detailsPending) await enqueueOpenedSeries(db, row.id);
      return series;
    },
  );

  app.post(
    '/v1/catalogue/lookup',
    {
      config: { access: 'reader', rateLimits: [PAGE_RATE_LIMIT] },
      schema: {
        summary: 'Get several series; unknown ids are omitted',
        body: seriesLookupRequestSchema,
        response: { 200: seriesLookupResponseSchema },
      },
    },
    async ({ body }) => {
      const rows = await db
        .selectFrom('series')
        .selectAll()
        .where('id', 'in', body.ids.map(Number))
        .execute();
      return { series: rows.map((row) => serializeSeries(row, config.PUBLIC_URL)) };
    },
  );

  app.get(
    '/v1/catalogue',
    {
      config: { access: 'reader', rateLimits: [PAGE_RATE_LIMIT] },
      schema: {
        summary: 'Get a page of the series that changed after a cursor',
        querystring: feedQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    ({ query }) => readFeedPage(db, config.PUBLIC_URL, query),
  );
};
