import { COVER_SIZES } from '@tracker/core/catalogue/cover-sizes';
import { catalogueSeriesIdSchema } from '@tracker/core/catalogue/series';
import { z } from 'zod';
import type { FeaturePlugin } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import { readCover } from './read-cover.ts';

const CACHE_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

export const coversPlugin: FeaturePlugin = async (app, { context }) => {
  app.get(
    '/covers/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get the cover of a series as WebP',
        params: z.object({ id: catalogueSeriesIdSchema }),
        querystring: z.object({ size: z.enum(COVER_SIZES).default('medium') }),
      },
    },
    async ({ params, query }, reply) => {
      // Any origin may read the pixels: the top 5 card draws covers to a canvas.
      // Without `Vary: Origin`, that request reuses the response that was cached for an image.
      reply.header('access-control-allow-origin', '*').removeHeader('vary');
      const image = await readCover(context, Number(params.id), query.size);
      if (!image) throw new HttpError(404, 'not_found', `No cover for series ${params.id}`);
      return reply
        .header('cache-control', `public, max-age=${CACHE_LIFETIME_SECONDS}, immutable`)
        .type('image/webp')
        .send(image);
    },
  );
};
