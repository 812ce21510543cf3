import { transferSubscriptions } from '@tracker/server/subscriptions/transfer-subscriptions';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '../../dev/app-store/ledger.ts';
import { createSigner } from '../../dev/app-store/signer.ts';
import { createReader } from '../support/reader.ts';
import { startTestStack } from '../support/stack.ts';
import { createBuyer, sendNotification } from './support.ts';

const stack = await startTestStack({ settings: { LOG_LEVEL: 'error' } });
const { signer } = stack.standIns.appStore;
afterAll(() => stack.close());

describe('verification', () => {
  test.each(['Production', 'Sandbox'])('a %s transaction grants Pro', async (environment) => {
    const buyer = await createBuyer(stack);

    await buyer.uploadTransaction({ ...buyer.transaction, environment });

    expect(await buyer.fetchProExpiry()).toBe(buyer.transaction.expiresDate);
  });

  const signWith = (overrides) => (fields) => signer.signTransaction({ ...fields, ...overrides });

  async function forgeExpiry(fields) {
    const [header, , signature] = (await signer.signTransaction(fields)).split('.');
    const [, payload] = (await signWith({ expiresDate: fields.expiresDate + 1 })(fields)).split(
      '.',
    );
    return [header, payload, signature].join('.');
  }

  test.each([
    ['another root', createSigner(Date.now).signTransaction, 'VERIFICATION_FAILURE'],
    ['another bundle', signWith({ bundleId: 'com.example.other' }), 'INVALID_APP_IDENTIFIER'],
    ['another product', signWith({ productId: 'coins.100' }), 'not a Pro subscription'],
    ['no expiry', signWith({ expiresDate: undefined }), 'not a Pro subscription'],
    ['the Xcode environment', signWith({ environment: 'Xcode' }), 'INVALID_ENVIRONMENT'],
    [
      'the LocalTesting environment',
      signWith({ environment: 'LocalTesting' }),
      'INVALID_ENVIRONMENT',
    ],
    ['a numeric id', signWith({ transactionId: 7 }), 'FAILURE'],
    [
      'a date outside the certificate’s validity',
      signWith({ signedDate: 1 }),
      'INVALID_CERTIFICATE',
    ],
    ['an altered payload', forgeExpiry, 'VERIFICATION_FAILURE'],
    ['no JWS structure', () => 'a.\0\ud800.c', 'VERIFICATION_FAILURE'],
  ])('a transaction with %s is refused', async (_, signTransaction, expectedReason) => {
    const buyer = await createBuyer(stack);

    const response = await buyer.uploadSignedTransaction(await signTransaction(buyer.transaction));

    expect(response.statusCode).toBe(400);
    expect(response.json().error.message).toContain(expectedReason);
    expect(await buyer.fetchPlan()).toBe('free');
  });

  test.each([
    ['expired', { expiresDate: Date.now() - 1 }],
    ['revoked', { revocationDate: Date.now() }],
    ['upgraded', { isUpgraded: true }],
  ])('a transaction that is %s is stored but grants nothing', async (_, overrides) => {
    const buyer = await createBuyer(stack);

    const response = await buyer.uploadTransaction({ ...buyer.transaction, ...overrides });

    expect(response.statusCode).toBe(204);
    expect(await buyer.fetchPlan()).toBe('free');
  });

  test('a sandbox refund does not affect a production transaction with the same id', async () => {
    const buyer = await createBuyer(stack);
    await buyer.uploadTransaction({ ...buyer.transaction, environment: 'Production' });

    await sendNotification(stack, 'REFUND', { ...buyer.transaction, revocationDate: Date.now() });

    expect(await buyer.fetchPlan()).toBe('pro');
  });

  test('Pro lapses by the clock, without a notification', async () => {
    const buyer = await createBuyer(stack);
    await buyer.uploadTransaction(buyer.transaction);

    stack.clock.offsetMs = 31 * DAY_MS;
    onTestFinished(() => void (stack.clock.offsetMs = 0));

    const renewedSession = await createReader(stack, buyer.secret);
    expect((await renewedSession.sendRequest('POST', '/v1/sync', {})).json().plan).toBe('free');
  });
});

describe('ownership', () => {
  async function createSubscriberAndOther() {
    const [subscriber, other] = [await createBuyer(stack), await createBuyer(stack)];
    await subscriber.uploadTransaction(subscriber.transaction);
    const fetchPlans = async () => ({
      subscriber: await subscriber.fetchPlan(),
      other: await other.fetchPlan(),
    });
    return { subscriber, other, fetchPlans };
  }

  const deleteUser = ({ userId }) =>
    stack.db.deleteFrom('users').where('id', '=', userId).execute();

  test('Restore moves the subscription to the caller', async () => {
    const { subscriber, other, fetchPlans } = await createSubscriberAndOther();

    await other.uploadTransaction(subscriber.transaction, true);

    expect(await fetchPlans()).toEqual({ subscriber: 'free', other: 'pro' });
  });

  test('a background upload from another account leaves the owner', async () => {
    const { subscriber, other, fetchPlans } = await createSubscriberAndOther();

    await other.uploadTransaction(subscriber.renewal);

    expect(await fetchPlans()).toEqual({ subscriber: 'pro', other: 'free' });
  });

  test('a renewal that still names the first account does not undo a Restore', async () => {
    const { subscriber, other, fetchPlans } = await createSubscriberAndOther();
    await other.uploadTransaction(subscriber.transaction, true);

    await sendNotification(stack, 'DID_RENEW', subscriber.renewal);
    await subscriber.uploadTransaction(subscriber.renewal);

    expect(await fetchPlans()).toEqual({ subscriber: 'free', other: 'pro' });
  });

  test('a resubscription moves to its buyer, whatever the case of the account token', async () => {
    const { subscriber, other, fetchPlans } = await createSubscriberAndOther();
    const purchase = { transactionReason: 'PURCHASE', appAccountToken: other.userId.toUpperCase() };

    await other.uploadTransaction({ ...subscriber.renewal, ...purchase });

    expect(await fetchPlans()).toEqual({ subscriber: 'free', other: 'pro' });
  });

  test('concurrent Restores leave exactly one account with Pro', async () => {
    const buyers = await Promise.all([1, 2, 3, 4, 5, 6].map(() => createBuyer(stack)));
    const signedTransaction = await signer.signTransaction(buyers[0].transaction);

    const responses = await Promise.all(
      [...buyers, ...buyers].map((buyer) => buyer.uploadSignedTransaction(signedTransaction, true)),
    );

    expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([204]));
    const plans = await Promise.all(buyers.map((buyer) => buyer.fetchPlan()));
    expect(plans.filter((plan) => plan === 'pro')).toHaveLength(1);
  });

  test('a merge of accounts moves Pro to the survivor', async () => {
    const { subscriber, other, fetchPlans } = await createSubscriberAndOther();

    await transferSubscriptions(stack.db, subscriber.userId, other.userId);

    expect(await fetchPlans()).toEqual({ subscriber: 'free', other: 'pro' });
  });

  test('the subscription of a deleted account goes to the next account that uploads it', async () => {
    const { subscriber, other } = await createSubscriberAndOther();
    await deleteUser(subscriber);

    await other.uploadTransaction(subscriber.transaction);

    expect(await other.fetchPlan()).toBe('pro');
  });

  test('deleting the account does not erase a refund', async () => {
    const { subscriber, other } = await createSubscriberAndOther();
    const signedBeforeRefund = await signer.signTransaction(subscriber.transaction);
    await sendNotification(stack, 'REFUND', {
      ...subscriber.transaction,
      revocationDate: Date.now(),
    });
    await deleteUser(subscriber);

    await other.uploadSignedTransaction(signedBeforeRefund, true);

    expect(await other.fetchPlan()).toBe('free');
  });
});
