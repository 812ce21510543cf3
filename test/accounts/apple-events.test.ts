import { randomUUID } from 'node:crypto';
import { ACCOUNT_STATUS_REQUEST } from '@tracker/app/src/features/account/account-requests.ts';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestStack } from '../support/stack.ts';
import { MINUTE_MS, openPhoneWith, signInPhone } from './support.ts';

let stack;
let subject;
let owner;
beforeAll(async () => {
  stack = await startTestStack();
});
beforeEach(async () => {
  subject = randomUUID();
  owner = await openPhoneWith(stack, [{ seriesId: '1' }]);
  await signInPhone(stack, owner, subject);
});
afterAll(() => stack.close());

function buildEvent(overrides) {
  return { type: 'consent-revoked', sub: subject, event_time: Date.now(), ...overrides };
}

async function deliverPayload(payload) {
  const url = '/webhooks/apple-sign-in';
  return (await stack.app.inject({ method: 'POST', url, body: { payload } })).statusCode;
}

async function deliverClaims(claims) {
  return deliverPayload(await stack.standIns.appleSignIn.provider.signToken(claims));
}

async function isOwnerLinked() {
  return (await owner.api.sendRequest(ACCOUNT_STATUS_REQUEST)).isAppleLinked;
}

test.each([
  ['consent-revoked', () => buildEvent()],
  ['account-deleted', () => buildEvent({ type: 'account-deleted' })],
  ['account-delete', () => buildEvent({ type: 'account-delete' })],
  ['an event encoded as a JSON string', () => JSON.stringify(buildEvent())],
  ['an event timed in seconds', () => buildEvent({ event_time: Math.floor(Date.now() / 1000) })],
])('%s unlinks the Apple ID', async (_, createEvents) => {
  expect(await deliverClaims({ events: createEvents() })).toBe(200);
  expect(await isOwnerLinked()).toBe(false);
});

test.each([
  ['an email event', { type: 'email-disabled' }],
  ['an event for an unknown Apple ID', { sub: 'unknown' }],
  ['an event older than the link', { event_time: Date.now() - MINUTE_MS }],
])('%s is acknowledged and ignored', async (_, overrides) => {
  expect(await deliverClaims({ events: buildEvent(overrides) })).toBe(200);
  expect(await isOwnerLinked()).toBe(true);
});

test('a duplicate event does not end a link made after the original', async () => {
  const events = buildEvent();
  await deliverClaims({ events });
  await signInPhone(stack, owner, subject);

  expect(await deliverClaims({ events })).toBe(200);
  expect(await isOwnerLinked()).toBe(true);
});

test('an event for another audience is refused', async () => {
  expect(await deliverClaims({ events: buildEvent(), aud: 'com.example.other' })).toBe(403);
  expect(await isOwnerLinked()).toBe(true);
});

test('an event with the signature of another one is refused', async () => {
  const { signToken } = stack.standIns.appleSignIn.provider;
  const [header, claims] = (await signToken({ events: buildEvent() })).split('.');
  const [, , signature] = (await signToken({ events: buildEvent({ sub: 'other' }) })).split('.');

  expect(await deliverPayload([header, claims, signature].join('.'))).toBe(403);
  expect(await isOwnerLinked()).toBe(true);
});

test('unlinking signs out only the phones that entered through the Apple ID', async () => {
  const secondPhone = await openPhoneWith(stack);
  await signInPhone(stack, secondPhone, subject);

  await deliverClaims({ events: buildEvent() });

  await expect(secondPhone.sync.syncNow()).rejects.toMatchObject({ code: 'secret_revoked' });
  await expect(owner.sync.syncNow()).resolves.toBeUndefined();
});
