import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { PRO_PRODUCT_IDS } from '@tracker/core/api/subscriptions';
import type { StandInOptions } from '../stack/stand-in.ts';
import {
  appendTransaction,
  createLedger,
  findEntitlement,
  type Ledger,
  type PurchaseRequest,
  type Transaction,
} from './ledger.ts';
import { LIFECYCLE_EVENTS, type LifecycleEventName } from './lifecycle-events.ts';
import type { NotificationContent, Signer } from './signer.ts';

export type StoreAccount = ReturnType<typeof openStoreAccount>;

/** Changes the ledger, saves it in `dataDirectory`, and notifies the server as Apple would. */
export function openStoreAccount(
  { dataDirectory, serverUrl, getTime }: Omit<StandInOptions, 'http' | 'standInUrl'>,
  signer: Signer,
) {
  const ledgerPath = path.join(dataDirectory, 'app-store.json');
  const ledger = existsSync(ledgerPath)
    ? (JSON.parse(readFileSync(ledgerPath, 'utf8')) as Ledger)
    : createLedger();

  function saveLedger(changes: Partial<Ledger> = {}): void {
    mkdirSync(dataDirectory, { recursive: true });
    writeFileSync(ledgerPath, JSON.stringify(Object.assign(ledger, changes)));
  }

  async function sendNotification(content: NotificationContent): Promise<void> {
    const { renewalInfo } = ledger;
    const signedPayload = await signer.signNotification({ ...content, renewalInfo });
    const response = await fetch(`${serverUrl}/app-store/notifications/sandbox`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ signedPayload }),
    });
    if (!response.ok) {
      throw new Error(`The server answered ${response.status} to ${content.notificationType}`);
    }
  }

  /** Returns the current transaction, as StoreKit does, if the account is already subscribed. */
  async function buySubscription({
    productId = PRO_PRODUCT_IDS.monthly,
    appAccountToken,
  }: Partial<PurchaseRequest> = {}): Promise<Transaction> {
    const entitlement = findEntitlement(ledger, getTime());
    if (entitlement) return entitlement;
    const subtype = ledger.transactions.length === 0 ? 'INITIAL_BUY' : 'RESUBSCRIBE';
    const request = { productId, appAccountToken };
    const transaction = appendTransaction(ledger, request, 'PURCHASE', getTime());
    saveLedger({ deferredRequest: null });
    await sendNotification({ notificationType: 'SUBSCRIBED', subtype, transaction });
    return transaction;
  }

  /** Sends one notification for the latest transaction and one for each other that changes. */
  async function triggerEvent(name: LifecycleEventName): Promise<void> {
    const latest = ledger.transactions.at(-1);
    if (!latest) throw new Error(`The event ${name} requires a subscription`);
    const previousTransactions = structuredClone(ledger.transactions);
    LIFECYCLE_EVENTS[name].updateLedger(ledger, latest, getTime());
    saveLedger();
    for (const [index, transaction] of ledger.transactions.entries()) {
      const isLatest = index === ledger.transactions.length - 1;
      if (!isLatest && isDeepStrictEqual(transaction, previousTransactions[index])) continue;
      await sendNotification({ ...LIFECYCLE_EVENTS[name].notification, transaction });
    }
  }

  return {
    ledger,
    saveLedger,
    buySubscription,
    triggerEvent,
    getEntitlement: () => findEntitlement(ledger, getTime()),

    async approveDeferredRequest(): Promise<void> {
      if (ledger.deferredRequest) await buySubscription(ledger.deferredRequest);
    },

    /** Ends the subscription and makes the account eligible for the trial again. */
    async clearHistory(): Promise<void> {
      if (ledger.transactions.length > 0) await triggerEvent('expire');
      saveLedger(createLedger());
    },
  };
}
