import { randomUUID } from 'node:crypto';
import {
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import * as fc from 'fast-check';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { DAY_MS } from '../../dev/app-store/ledger.ts';
import { APP_IDENTITY, createSigner } from '../../dev/app-store/signer.ts';
import { startTestStack } from '../support/stack.ts';
import { createBuyer, postNotification, sendNotification } from './support.ts';

const stack = await startTestStack({ settings: { LOG_LEVEL: 'error' } });
const { signer } = stack.standIns.appStore;
const foreignSigner = createSigner(Date.now);
afterAll(() => stack.close());

const EXPIRED = { expiresDate: Date.now() - DAY_MS };
const REFUNDED = { revocationDate: Date.now() };
const BILLING_RETRY = { autoRenewStatus: 1, isInBillingRetryPeriod: true };
const GRACE_PERIOD = { ...BILLING_RETRY, gracePeriodExpiresDate: Date.now() + 16 * DAY_MS };

async function createSubscriber() {
  const buyer = await createBuyer(stack);
  await sendNotification(stack, 'SUBSCRIBED', buyer.transaction, { autoRenewStatus: 1 });
  return buyer;
}

describe('the plan', () => {
  test('a first notification finds the account by its token', async () => {
    const subscriber = await createSubscriber();

    expect(await subscriber.fetchProExpiry()).toBe(subscriber.transaction.expiresDate);
  });

  test.each([
    ['EXPIRED', 'free', EXPIRED, { autoRenewStatus: 0 }],
    ['REFUND', 'free', REFUNDED, undefined],
    ['REVOKE', 'free', REFUNDED, undefined],
    ['DID_CHANGE_RENEWAL_STATUS', 'pro', {}, { autoRenewStatus: 0 }],
    ['DID_FAIL_TO_RENEW', 'free', EXPIRED, BILLING_RETRY],
    ['GRACE_PERIOD_EXPIRED', 'free', EXPIRED, { ...BILLING_RETRY, gracePeriodExpiresDate: 1 }],
  ])('after %s is %s', async (type, expectedPlan, changes, renewalInfo) => {
    const subscriber = await createSubscriber();

    await sendNotification(stack, type, { ...subscriber.transaction, ...changes }, renewalInfo);

    expect(await subscriber.fetchPlan()).toBe(expectedPlan);
  });

  test('a grace period keeps Pro until its end', async () => {
    const { transaction, fetchProExpiry } = await createSubscriber();

    await sendNotification(
      stack,
      'DID_FAIL_TO_RENEW',
      { ...transaction, ...EXPIRED },
      GRACE_PERIOD,
    );

    expect(await fetchProExpiry()).toBe(GRACE_PERIOD.gracePeriodExpiresDate);
  });

  test('a refund of the latest period ends a grace period', async () => {
    const { transaction, renewal, fetchPlan } = await createBuyer(stack);
    const expiresDate = EXPIRED.expiresDate - 30 * DAY_MS;
    await sendNotification(stack, 'SUBSCRIBED', { ...transaction, expiresDate });

    await sendNotification(stack, 'REFUND', { ...renewal, ...EXPIRED, ...REFUNDED }, GRACE_PERIOD);

    expect(await fetchPlan()).toBe('free');
  });

  test('a refund of the previous period leaves the current one', async () => {
    const { transaction, renewal, fetchProExpiry } = await createSubscriber();
    await sendNotification(stack, 'DID_RENEW', renewal);

    await sendNotification(stack, 'REFUND', { ...transaction, ...REFUNDED });

    expect(await fetchProExpiry()).toBe(renewal.expiresDate);
  });

  test('a reversed refund restores the same expiry', async () => {
    const { transaction, fetchProExpiry } = await createSubscriber();
    await sendNotification(stack, 'REFUND', { ...transaction, ...REFUNDED });

    await sendNotification(stack, 'REFUND_REVERSED', transaction);

    expect(await fetchProExpiry()).toBe(transaction.expiresDate);
  });

  test('an extension moves the expiry of the same transaction', async () => {
    const { transaction, fetchProExpiry } = await createSubscriber();
    const expiresDate = transaction.expiresDate + 5 * DAY_MS;

    await sendNotification(stack, 'RENEWAL_EXTENDED', { ...transaction, expiresDate });

    expect(await fetchProExpiry()).toBe(expiresDate);
  });

  test('an upload signed before a refund does not undo it', async () => {
    const subscriber = await createSubscriber();
    const signedBeforeRefund = await signer.signTransaction(subscriber.transaction);
    await sendNotification(stack, 'REFUND', { ...subscriber.transaction, ...REFUNDED });

    await subscriber.uploadSignedTransaction(signedBeforeRefund, true);

    expect(await subscriber.fetchPlan()).toBe('free');
  });

  test('repeated and reordered notifications give the same expiry', async () => {
    const deliveryOrders = fc.shuffledSubarray([0, 0, 1, 1, 2, 2, 3, 3, 4, 4], { minLength: 10 });
    const property = fc.asyncProperty(deliveryOrders, async (deliveryOrder) => {
      const buyer = await createBuyer(stack);
      const transaction = { ...buyer.transaction, ...EXPIRED };
      const renewal = { ...buyer.renewal, expiresDate: Date.now() + DAY_MS };
      const history = [
        { notificationType: 'SUBSCRIBED', transaction },
        { notificationType: 'DID_FAIL_TO_RENEW', transaction, renewalInfo: GRACE_PERIOD },
        {
          notificationType: 'DID_RENEW',
          transaction: renewal,
          renewalInfo: { autoRenewStatus: 1 },
        },
        { notificationType: 'REFUND', transaction: { ...renewal, ...REFUNDED } },
        { notificationType: 'REFUND_REVERSED', transaction: renewal },
      ];
      const signedPayloads = [];
      for (const content of history) signedPayloads.push(await signer.signNotification(content));

      for (const index of deliveryOrder) await postNotification(stack, signedPayloads[index]);

      expect(await buyer.fetchProExpiry()).toBe(renewal.expiresDate);
    });
    await fc.assert(property, { seed: 5, numRuns: 12 });
  });
});

describe('the response', () => {
  test.each([
    ['without a transaction', () => undefined],
    ['for another product', (fields) => ({ ...fields, productId: 'coins.100' })],
    ['for an unknown account', (fields) => ({ ...fields, appAccountToken: randomUUID() })],
    ['without an account token', (fields) => ({ ...fields, appAccountToken: '' })],
  ])('acknowledges a notification %s', async (_, buildTransaction) => {
    const buyer = await createBuyer(stack);

    const response = await sendNotification(stack, 'NEW_TYPE', buildTransaction(buyer.transaction));

    expect(response.statusCode).toBe(204);
    expect(await buyer.fetchPlan()).toBe('free');
  });

  test('acknowledges a notification without data', async () => {
    const appData = { ...APP_IDENTITY, environment: 'Sandbox' };
    const signedPayload = await signer.signPayload({
      notificationType: 'RESCIND_CONSENT',
      appData,
    });

    expect((await postNotification(stack, signedPayload)).statusCode).toBe(204);
  });

  test('refuses a notification under another root', async () => {
    const signedPayload = await foreignSigner.signNotification({ notificationType: 'TEST' });

    expect((await postNotification(stack, signedPayload)).statusCode).toBe(400);
  });

  test.each(['signedTransactionInfo', 'signedRenewalInfo'])(
    'refuses a valid notification whose %s is under another root',
    async (field) => {
      const { transaction, fetchPlan } = await createBuyer(stack);
      const data = { [field]: await foreignSigner.signTransaction(transaction) };
      const content = { notificationType: 'SUBSCRIBED', transaction, data };

      const response = await postNotification(stack, await signer.signNotification(content));

      expect(response.statusCode).toBe(400);
      expect(await fetchPlan()).toBe('free');
    },
  );

  test.each([
    ['a production notification', 204, { ...APP_IDENTITY, environment: 'Production' }],
    ['the notification of another app', 400, { appAppleId: 1, environment: 'Production' }],
    ['a sandbox notification', 400, {}],
  ])('the production URL answers %s with %i', async (_, expectedStatus, data) => {
    const signedPayload = await signer.signNotification({ notificationType: 'TEST', data });

    const response = await postNotification(stack, signedPayload, 'production');

    expect(response.statusCode).toBe(expectedStatus);
  });

  test('is 503, which makes Apple retry, while its revocation check is unreachable', async () => {
    const failure = new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
    vi.spyOn(SignedDataVerifier.prototype, 'verifyAndDecodeNotification').mockRejectedValueOnce(
      failure,
    );

    expect((await sendNotification(stack, 'TEST')).statusCode).toBe(503);
  });
});
