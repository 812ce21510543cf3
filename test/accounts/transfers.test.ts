import { createRecoveryCode } from '@tracker/app/src/features/account/account-requests.ts';
import {
  completeSignIn,
  signInWithRecoveryCode,
} from '@tracker/app/src/features/account/sign-in.ts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getReport } from '../hiatus/support.ts';
import { createReader } from '../support/reader.ts';
import { startTestStack } from '../support/stack.ts';
import { createFullAccount } from './full-account.ts';
import { getUserId, listTablesContaining, openPhoneWith, signInPhone } from './support.ts';

let stack;
beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.close());

async function absorbFullAccount(choice) {
  const absorbed = await createFullAccount(stack);
  const survivor = await createReader(stack);
  const survivorPhone = await openPhoneWith(stack, [{ seriesId: '1' }], {
    secret: survivor.secret,
  });
  const code = await createRecoveryCode(survivorPhone);
  const { pending } = await signInWithRecoveryCode(absorbed.phone, code);
  await completeSignIn(absorbed.phone, pending.ticket, choice);
  await survivorPhone.sync.syncNow();
  return { absorbed, survivor, survivorPhone };
}

describe('after a merge', () => {
  let absorbed;
  let survivor;
  let survivorPhone;
  beforeAll(async () => {
    ({ absorbed, survivor, survivorPhone } = await absorbFullAccount('merge'));
  });

  test('the surviving account has the subscription', () => {
    expect(survivorPhone.library.getPlan()).toBe('pro');
  });

  test('the shared link still works', async () => {
    expect(await (await fetch(absorbed.shareUrl)).text()).toContain('Favourites');
  });

  test('the hiatus report is still pending', async () => {
    expect(await getReport(survivor, absorbed.series)).toMatchObject({ state: 'pending' });
  });

  test('the push token belongs to the surviving account', async () => {
    const devices = await stack.db
      .selectFrom('pushDevices')
      .select('token')
      .where('userId', '=', survivor.userId)
      .execute();

    expect(devices).toEqual([{ token: absorbed.pushToken }]);
  });

  test('the Apple ID opens the surviving account', async () => {
    const phone = await openPhoneWith(stack);

    await signInPhone(stack, phone, absorbed.appleSubject);

    expect(getUserId(phone)).toBe(survivor.userId);
  });

  test('nothing refers to the absorbed account', async () => {
    expect(await listTablesContaining(stack, [absorbed.reader.userId])).toEqual([]);
  });
});

test('the link of a discarded list stops working', async () => {
  const { absorbed } = await absorbFullAccount('keep_that');

  expect(await (await fetch(absorbed.shareUrl)).text()).toContain('List unavailable');
});
