import { z } from 'zod';
import type { FeaturePlugin } from '../context.ts';

const healthSchema = z.object({ ok: z.boolean(), series: z.int(), detailed: z.int() });

export const healthPlugin: FeaturePlugin = async (app, { context: { db } }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Report catalogue progress', response: { 200: healthSchema } },
    },
    async () => {
      // Both counts come from indexes, which are much smaller than the table.
      const countQuery = db.selectFrom('series').select(db.fn.countAll<number>().as('seriesCount'));
      const { seriesCount, pendingCount } = await countQuery
        .select(countQuery.where('detailedAt', 'is', null).as('pendingCount'))
        .executeTakeFirstOrThrow();
      return { ok: true, series: seriesCount, detailed: seriesCount - (pendingCount ?? 0) };
    },
  );
};
