import {
  accountStatusSchema,
  deletionResponseSchema,
  mergeRequestSchema,
  mergeResponseSchema,
  type AccountStatus,
} from '@tracker/core/api/account';
import type { FeaturePlugin, ServerContext } from '../context.ts';
import { createRevocationQueue } from './apple/revocation-job.ts';
import { appleRoutes } from './apple/routes.ts';
import { deleteAccount } from './delete-account.ts';
import { recoveryRoutes } from './recovery-routes.ts';
import { completeSignIn } from './sign-in.ts';

async function readAccountStatus(
  { db, services }: Pick<ServerContext, 'db' | 'services'>,
  userId: string,
): Promise<AccountStatus> {
  const { isAppleLinked, createdAt } = await db
    .selectNoFrom((query) => [
      query
        .exists(query.selectFrom('appleIdentities').where('userId', '=', userId))
        .as('isAppleLinked'),
      query
        .selectFrom('recoveryCodes')
        .select(({ fn }) => fn.max('createdAt').as('createdAt'))
        .where('userId', '=', userId)
        .as('createdAt'),
    ])
    .executeTakeFirstOrThrow();
  return {
    isAppleSignInEnabled: services.appleSignIn !== null,
    isAppleLinked: Boolean(isAppleLinked),
    recoveryCodeCreatedAt: createdAt?.getTime() ?? null,
  };
}

export const accountsPlugin: FeaturePlugin = async (app, { context }) => {
  if (!context.services.appleSignIn) {
    context.log.warn('Sign in with Apple is off: no APPLE_SIGN_IN_* setting is present');
  }
  const revocations = createRevocationQueue(context);
  app.addHook('onReady', () => revocations.startWorker());
  await app.register(appleRoutes, { context });
  await app.register(recoveryRoutes, { context });

  app.get(
    '/v1/account',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Tell how the account can be recovered',
        response: { 200: accountStatusSchema },
      },
    },
    ({ session }) => readAccountStatus(context, session.userId),
  );

  app.post(
    '/v1/account/merge',
    {
      config: {
        access: 'reader',
        // A merge changes the caller's user id, so a limit per user would not hold.
        rateLimits: [{ per: 'address', maxRequests: 20, windowSeconds: 600 }],
      },
      schema: {
        summary: "Finish signing in: move the caller's account into the ticket's",
        body: mergeRequestSchema,
        response: { 200: mergeResponseSchema },
      },
    },
    async ({ session, body }) => ({ userId: await completeSignIn(context, session, body) }),
  );

  app.delete(
    '/v1/account',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Delete the account and all its data',
        response: { 200: deletionResponseSchema },
      },
    },
    async ({ session }) => {
      const response = await deleteAccount(context, revocations, session);
      revocations.notifyWorker();
      return response;
    },
  );
};
