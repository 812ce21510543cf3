import { subscriptionStatusSchema, transactionUploadSchema } from '@tracker/core/api/subscriptions';
import { z } from 'zod';
import type { FeaturePlugin } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import { readSubscription } from './entitlement.ts';
import { extractSignedFacts, type SignedFacts } from './signed-facts.ts';
import { storeSignedFacts, type OwnerClaim } from './store-facts.ts';
import { STORE_ENVIRONMENTS } from './tables.ts';
import { journalRefundChange } from './withdrawals.ts';

export const subscriptionsPlugin: FeaturePlugin = async (app, { context }) => {
  const { db, journal, log } = context;
  const { loadAppStoreVerifier } = context.services;
  if (!loadAppStoreVerifier) log.warn('Purchases are off: no APP_STORE_ setting is present');

  function requireVerifier() {
    if (loadAppStoreVerifier) return loadAppStoreVerifier();
    throw new HttpError(409, 'purchases_disabled', 'This server has no App Store settings');
  }

  function commitFacts(facts: SignedFacts, claim: OwnerClaim): Promise<void> {
    return db.transaction().execute(async (transaction) => {
      const { hasRefundChanged } = await storeSignedFacts(transaction, facts, claim);
      if (hasRefundChanged) await journalRefundChange(journal, facts);
    });
  }

  // A wrong bundle id or app id shows only as refused payloads, so the operator must see them.
  app.addHook('onError', async (request, _, error) => {
    if (error instanceof HttpError && error.code.startsWith('verification_')) {
      request.log.warn(error.message);
    }
  });

  app.get(
    '/v1/subscription',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Read the subscription of the account, and whether purchases are enabled',
        response: { 200: subscriptionStatusSchema },
      },
    },
    async ({ session }) => ({
      arePurchasesEnabled: loadAppStoreVerifier !== null,
      subscription: await readSubscription(db, session.userId),
    }),
  );

  app.post(
    '/v1/subscription/transactions',
    {
      config: {
        access: 'reader',
        rateLimits: [{ per: 'user', maxRequests: 120, windowSeconds: 600 }],
      },
      schema: {
        summary: 'Verify and store a signed App Store transaction',
        body: transactionUploadSchema,
      },
    },
    async ({ session: { userId }, body }, reply) => {
      const verifier = await requireVerifier();
      const facts = extractSignedFacts(await verifier.verifyTransaction(body.signedTransaction));
      if (!facts) {
        throw new HttpError(400, 'unknown_product', 'signedTransaction is not a Pro subscription');
      }
      // Renewals reach every device of the Apple Account, and must not undo a Restore.
      const isOwnPurchase = facts.buyerId === userId && !facts.isRenewal;
      const replacesOwner = body.isUserInitiated || isOwnPurchase;
      await commitFacts(facts, { userId, replacesOwner });
      return reply.code(204).send();
    },
  );

  // A sandbox notification has no appAppleId, so one URL cannot fall back between environments.
  for (const environment of STORE_ENVIRONMENTS) {
    app.post(
      `/app-store/notifications/${environment}`,
      {
        config: { access: 'signed' },
        schema: {
          summary: `Receive an App Store Server Notification V2 (${environment})`,
          body: z.object({ signedPayload: z.string() }),
        },
      },
      async ({ body: { signedPayload } }, reply) => {
        const verifier = await requireVerifier();
        const payloads = await verifier.verifyNotification(environment, signedPayload);
        const facts = extractSignedFacts(payloads);
        if (facts) {
          await commitFacts(facts, { userId: facts.buyerId, replacesOwner: false });
        }
        return reply.code(204).send();
      },
    );
  }
};
