import { z } from 'zod';
import type { FeaturePlugin } from '../../context.ts';
import { createPageResponders, defineModeratorRoute } from '../pages.ts';
import { listLogEntries } from './moderation-log.ts';

const PAGE_SIZE = 50;
const querystring = z.object({ before: z.coerce.number().int().positive().optional() });

export const logRoutes: FeaturePlugin = async (app, { context }) => {
  const { sendPage } = createPageResponders(context);

  app.get('/admin/log', defineModeratorRoute({ querystring }), async ({ query }, reply) => {
    const rows = await listLogEntries(context.db, { limit: PAGE_SIZE + 1, beforeId: query.before });
    return sendPage(reply, 'log/log', {
      entries: rows.slice(0, PAGE_SIZE),
      hasOlderEntries: rows.length > PAGE_SIZE,
    });
  });
};
