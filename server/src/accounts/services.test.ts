import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { parseConfig } from '../config.ts';
import { createHttpApp } from '../http/create-http-app.ts';
import { accountsPlugin } from './plugin.ts';
import { createAccountServices } from './services.ts';

const APPLE_SETTINGS = {
  APPLE_SIGN_IN_CLIENT_ID: 'com.example.app',
  APPLE_SIGN_IN_TEAM_ID: 'TEAM',
  APPLE_SIGN_IN_KEY_ID: 'KEY',
  APPLE_SIGN_IN_PRIVATE_KEY: generateKeyPairSync('ec', { namedCurve: 'P-256' })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString(),
  APPLE_SIGN_IN_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
};

function createConfig(settings: Record<string, string>) {
  return parseConfig({
    DATABASE_URL: 'postgres://localhost/tracker',
    SESSION_SIGNING_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: 'http://localhost',
    JOURNAL_DIRECTORY: 'journal',
    COVER_DIRECTORY: 'covers',
    ...settings,
  });
}

function createServices(settings: Record<string, string>) {
  return createAccountServices(createConfig(settings));
}

test('without Apple settings the server logs that the feature is off', async () => {
  const app = await createHttpApp(createConfig({}));
  onTestFinished(() => app.close());
  const context = { services: createServices({}), log: { warn: vi.fn() } };

  await app.register(accountsPlugin, { context });

  expect(context.log.warn).toHaveBeenCalledWith(expect.stringContaining('Apple is off'));
});

test('partial settings are refused with the names of the missing ones', () => {
  const settings = { ...APPLE_SETTINGS, APPLE_SIGN_IN_TEAM_ID: '', APPLE_SIGN_IN_KEY_ID: '' };

  expect(() => createServices(settings)).toThrow(
    /APPLE_SIGN_IN_TEAM_ID: Missing\s+APPLE_SIGN_IN_KEY_ID: Missing$/,
  );
});

test.each(['APPLE_SIGN_IN_PRIVATE_KEY', 'APPLE_SIGN_IN_ENCRYPTION_KEY'])(
  'a malformed %s is refused',
  (name) => {
    expect(() => createServices({ ...APPLE_SETTINGS, [name]: 'secret' })).toThrow(
      `${name}: Expected`,
    );
  },
);

test('the private key may be on one line, with escaped line breaks', () => {
  const privateKey = APPLE_SETTINGS.APPLE_SIGN_IN_PRIVATE_KEY.replaceAll('\n', '\\n');

  const services = createServices({ ...APPLE_SETTINGS, APPLE_SIGN_IN_PRIVATE_KEY: privateKey });

  expect(services.appleSignIn).not.toBeNull();
});
