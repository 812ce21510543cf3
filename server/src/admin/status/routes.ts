import { readLastCatalogueSync } from '../../catalogue/sync/status.ts';
import type { FeaturePlugin } from '../../context.ts';
import { PUSH_RETENTION_DAYS, readOutboxStatus } from '../../notifications/outbox-status.ts';
import { createPageResponders, defineModeratorRoute } from '../pages.ts';

export const statusRoutes: FeaturePlugin = async (app, { context }) => {
  const { sendPage } = createPageResponders(context);

  app.get('/admin/status', defineModeratorRoute({}), async (_, reply) =>
    sendPage(reply, 'status/status', {
      sync: await readLastCatalogueSync(context.db),
      outbox: await readOutboxStatus(context.db),
      retentionDays: PUSH_RETENTION_DAYS,
    }),
  );
};
