import {
  genresResponseSchema,
  rankingNameSchema,
  rankingPageSchema,
  rankingQuerySchema,
} from '@tracker/core/api/rankings';
import { z } from 'zod';
import { serializeSeries } from '../catalogue/serialize-series.ts';
import { isCatalogueFilling } from '../catalogue/sync/status.ts';
import type { FeaturePlugin } from '../context.ts';
import { listGenres } from './list-genres.ts';
import { readRankingPage } from './read-ranking.ts';
import { refreshReaderFigures } from './refresh-reader-figures.ts';

const FIGURES_JOB = { name: 'refresh-reader-figures', cron: '30 1 * * *' };

export const rankingsPlugin: FeaturePlugin = async (app, { context }) => {
  const { db, jobs, config } = context;

  app.get(
    '/v1/rankings/:name',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Read a page of a ranking',
        params: z.object({ name: rankingNameSchema }),
        querystring: rankingQuerySchema,
        response: { 200: rankingPageSchema },
      },
    },
    async ({ params, query }) => {
      const { rows, next } = await readRankingPage(db, params.name, query);
      const results = rows.map((row) => serializeSeries(row, config.PUBLIC_URL));
      return { results, next, isFilling: await isCatalogueFilling(db) };
    },
  );

  app.get(
    '/v1/genres',
    {
      config: { access: 'reader' },
      schema: { summary: 'List the genres to rank by', response: { 200: genresResponseSchema } },
    },
    async () => ({ genres: await listGenres(db) }),
  );

  await jobs.createQueue(FIGURES_JOB.name, { policy: 'stately' });
  await jobs.schedule(FIGURES_JOB.name, FIGURES_JOB.cron);
  app.addHook('onReady', async () => {
    await jobs.work(FIGURES_JOB.name, { pollingIntervalSeconds: 60 }, () =>
      refreshReaderFigures(context),
    );
  });
};
