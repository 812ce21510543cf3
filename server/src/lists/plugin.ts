import { listSharingSchema, sharedListIdsSchema, type ListSharing } from '@tracker/core/api/lists';
import { randomIdSchema } from '@tracker/core/sync/values';
import { z } from 'zod';
import type { FeaturePlugin } from '../context.ts';
import { listPagesPlugin } from './pages/plugin.ts';
import { revokeShares } from './revoke-shares.ts';
import { readSharing, shareList } from './share-list.ts';
import type { ListKey } from './tables.ts';

const SHARE_ROUTE = '/v1/lists/:listId/share';
const shareRouteSchemas = {
  params: z.object({ listId: randomIdSchema }),
  response: { 200: listSharingSchema },
};

export const listsPlugin: FeaturePlugin = async (app, { context }) => {
  const { db, config, journal, services } = context;
  await app.register(listPagesPlugin, { context });

  async function describeSharing(key: ListKey): Promise<ListSharing> {
    const { slug, refusal } = await readSharing(db, key);
    return { url: slug && `${config.PUBLIC_URL}/l/${slug}`, refusal };
  }

  app.get(
    '/v1/shared-lists',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'List the ids of the shared lists of the account',
        response: { 200: sharedListIdsSchema },
      },
    },
    async ({ session }) => {
      const shares = await db
        .selectFrom('listShares')
        .select('listId')
        .where('userId', '=', session.userId)
        .execute();
      return { listIds: shares.map(({ listId }) => listId) };
    },
  );

  app.get(
    SHARE_ROUTE,
    {
      config: {
        access: 'reader',
        rateLimits: [{ per: 'user', maxRequests: 120, windowSeconds: 60 }],
      },
      schema: { summary: 'Read the link of a list, and what blocks it', ...shareRouteSchemas },
    },
    ({ session: { userId }, params: { listId } }) => describeSharing({ userId, listId }),
  );

  app.put(
    SHARE_ROUTE,
    {
      config: {
        access: 'reader',
        rateLimits: [{ per: 'user', maxRequests: 60, windowSeconds: 3_600 }],
      },
      schema: { summary: 'Share a synced list by link', ...shareRouteSchemas },
    },
    async ({ session: { userId }, params: { listId } }) => {
      const key = { userId, listId };
      const now = services.getTime();
      await db.transaction().execute((transaction) => shareList(transaction, key, now));
      return describeSharing(key);
    },
  );

  app.delete(
    SHARE_ROUTE,
    {
      config: { access: 'reader' },
      schema: { summary: 'Revoke the link of a list', ...shareRouteSchemas },
    },
    async ({ session: { userId }, params: { listId } }) => {
      const key = { userId, listId };
      await db.transaction().execute((transaction) => revokeShares(transaction, journal, key));
      return describeSharing(key);
    },
  );
};
