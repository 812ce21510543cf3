import { randomUUID } from 'node:crypto';
import { PRO_PRODUCT_IDS } from '@tracker/core/api/subscriptions';
import { DAY_MS } from '../../dev/app-store/ledger.ts';
import { createReader } from '../support/reader.ts';

/** An account, and a monthly transaction bought by it that the server has not seen yet. */
export async function createBuyer(stack) {
  const { signer } = stack.standIns.appStore;
  const reader = await createReader(stack);
  const transactionId = randomUUID();
  const transaction = {
    transactionId,
    originalTransactionId: transactionId,
    productId: PRO_PRODUCT_IDS.monthly,
    transactionReason: 'PURCHASE',
    expiresDate: Date.now() + 30 * DAY_MS,
    appAccountToken: reader.userId,
  };
  const uploadSignedTransaction = (signedTransaction, isUserInitiated = false) =>
    reader.sendRequest('POST', '/v1/subscription/transactions', {
      signedTransaction,
      isUserInitiated,
    });
  const syncAccount = async () => (await reader.sendRequest('POST', '/v1/sync', {})).json();
  return {
    ...reader,
    transaction,
    renewal: {
      ...transaction,
      transactionId: randomUUID(),
      transactionReason: 'RENEWAL',
      expiresDate: transaction.expiresDate + 30 * DAY_MS,
    },
    uploadSignedTransaction,
    uploadTransaction: async (fields, isUserInitiated) =>
      uploadSignedTransaction(await signer.signTransaction(fields), isUserInitiated),
    fetchPlan: async () => (await syncAccount()).plan,
    fetchProExpiry: async () => (await syncAccount()).proExpiresAt,
  };
}

export function postNotification({ app }, signedPayload, environment = 'sandbox') {
  const url = `/app-store/notifications/${environment}`;
  return app.inject({ method: 'POST', url, body: { signedPayload } });
}

export async function sendNotification(stack, notificationType, transaction, renewalInfo) {
  const content = { notificationType, transaction, renewalInfo };
  return postNotification(stack, await stack.standIns.appStore.signer.signNotification(content));
}
