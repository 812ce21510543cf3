import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { subscriptionStatusSchema } from '@tracker/core/api/subscriptions';
import { subscriptionsPlugin } from '@tracker/server/subscriptions/plugin';
import { createSubscriptionServices } from '@tracker/server/subscriptions/services';
import { subscriptionSettings } from '@tracker/server/subscriptions/settings';
import Fastify from 'fastify';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createSigner } from '../../dev/app-store/signer.ts';
import { openTestPhone } from '../support/phone.ts';
import { startProductionServer } from '../support/production-server.ts';
import { startTestStack } from '../support/stack.ts';

const APP_SETTINGS = { APP_STORE_BUNDLE_ID: 'com.example.tracker', APP_STORE_APP_ID: 1 };

const directory = await mkdtemp(path.join(tmpdir(), 'tracker-roots-'));
afterAll(() => rm(directory, { recursive: true }));

test.each([
  ['a stand-in root', await createSigner(Date.now).getRootCertificate(), 'Apple Root CA - G3'],
  ['a file that is not a certificate', 'text', 'a readable DER or PEM file'],
])('production services refuse %s', async (_, content, expectedMessage) => {
  const filePath = path.join(directory, 'root.cer');
  await writeFile(filePath, content);

  const settings = { ...APP_SETTINGS, APP_STORE_ROOT_CERTIFICATE_FILE: filePath };

  expect(() => createSubscriptionServices(settings)).toThrow(expectedMessage);
});

test('partial settings name the missing one', () => {
  expect(() => createSubscriptionServices(APP_SETTINGS)).toThrow(
    'APP_STORE_ROOT_CERTIFICATE_FILE: Missing',
  );
});

test('APP_STORE_APP_ID is parsed to a number', () => {
  expect(subscriptionSettings.APP_STORE_APP_ID.parse('1234567890')).toBe(1_234_567_890);
});

test('a production server without App Store settings starts with purchases off', async () => {
  const stack = await startTestStack();
  onTestFinished(() => stack.close());
  const server = await startProductionServer(stack);
  onTestFinished(() => server.stop());

  const { api } = await openTestPhone(server);
  const status = await api.sendRequest({
    path: '/v1/subscription',
    schema: subscriptionStatusSchema,
  });

  expect(status.arePurchasesEnabled).toBe(false);
});

test('a server with purchases off says so in its log', async () => {
  const context = { services: createSubscriptionServices({}), log: { warn: vi.fn() } };

  await Fastify().register(subscriptionsPlugin, { context });

  expect(context.log.warn).toHaveBeenCalledWith(expect.stringContaining('Purchases are off'));
});
