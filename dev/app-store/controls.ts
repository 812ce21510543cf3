import { PRO_PRODUCT_IDS } from '@tracker/core/api/subscriptions';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { PURCHASE_OUTCOMES } from './ledger.ts';
import { LIFECYCLE_EVENTS, type LifecycleEventName } from './lifecycle-events.ts';
import type { StoreAccount } from './store-account.ts';

const OUTCOME_LABELS = {
  purchased: 'Succeeds',
  deferred: 'Waits for Ask to Buy',
  cancelled: 'Is cancelled',
  failed: 'Fails',
};

const eventNameSchema = z.enum(Object.keys(LIFECYCLE_EVENTS) as LifecycleEventName[]);

/** Registers the forms of the control page, and returns the function that renders them. */
export function registerControls(http: FastifyInstance, account: StoreAccount): () => string {
  function registerForm(name: string, handleSubmit: (value: unknown) => unknown): void {
    http.post<{ Body?: { value?: string } }>(
      `/app-store/controls/${name}`,
      async ({ body }, reply) => {
        await handleSubmit(body?.value);
        return reply.redirect('/#app-store', 303);
      },
    );
  }

  registerForm('buy', (value) =>
    account.buySubscription({ productId: z.enum(PRO_PRODUCT_IDS).parse(value) }),
  );
  registerForm('event', (value) => account.triggerEvent(eventNameSchema.parse(value)));
  registerForm('outcome', (value) =>
    account.saveLedger({ purchaseOutcome: z.enum(PURCHASE_OUTCOMES).parse(value) }),
  );
  registerForm('approve', () => account.approveDeferredRequest());
  registerForm('decline', () => account.saveLedger({ deferredRequest: null }));
  registerForm('clear', () => account.clearHistory());

  const eta = new Eta({ views: import.meta.dirname });
  return () =>
    eta.render('controls', {
      ledger: account.ledger,
      entitlement: account.getEntitlement(),
      productIds: PRO_PRODUCT_IDS,
      events: LIFECYCLE_EVENTS,
      outcomeLabels: OUTCOME_LABELS,
    });
}
