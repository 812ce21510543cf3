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
      const counts = await db
        .selectFrom('series')
        .select(({ fn }) => [
          fn.countAll<number>().as('series'),
          fn.count<number>('detailedAt').as('detailed'),
        ])
        .executeTakeFirstOrThrow();
      return { ok: true, ...counts };
    },
  );
};
