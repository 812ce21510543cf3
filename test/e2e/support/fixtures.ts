import { test as base, expect } from '@playwright/test';
import { addEntries, openTestPhone } from '../../support/phone.ts';
import { createSecret } from '../../support/reader.ts';
import { startTestStack } from '../../support/stack.ts';
import { serveWebBuild } from '../../support/web-build.ts';
import { WEB_BUILD_DIRECTORY } from './global-setup.ts';

// Chromium logs every failed request; offline and error states cause them on purpose.
const NETWORK_LOG = /^Failed to load resource/;

export const test = base.extend({
  webBuild: [
    async ({}, provide) => {
      const webBuild = await serveWebBuild(WEB_BUILD_DIRECTORY);
      await provide(webBuild);
      await webBuild.close();
    },
    { scope: 'worker' },
  ],

  /** The server and the stand-ins, on a database of this test's own with an empty catalogue. */
  async stack({ webBuild }, provide) {
    const stack = await startTestStack({ settings: { CORS_ORIGINS: webBuild.url } });
    await provide(stack);
    await stack.close();
  },

  /** Stores `entries` and `actions` on the server. The result is also a second device. */
  async createAccount({ stack }, provide) {
    await provide(async ({ entries = [], actions = [] } = {}) => {
      const secret = createSecret();
      const phone = await openTestPhone(stack, { secret });
      for (const action of [addEntries(entries), ...actions]) {
        expect(await phone.library.runAction(action)).toMatchObject({ outcome: 'committed' });
      }
      await phone.sync.syncNow();
      const { userId } = await phone.session.getSession();
      return { ...phone, secret, userId };
    });
  },

  /** Opens the app on a new device. A console error or an uncaught exception fails the test. */
  async openApp({ browser, stack, webBuild }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async ({ account, path = '/', beforeLoad, ...contextOptions } = {}) => {
      const context = await browser.newContext({ baseURL: webBuild.url, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(webError.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
          errors.push(message.text());
      });
      await context.addInitScript(
        ({ secret, ...devUrls }) => {
          globalThis.devUrls = devUrls;
          if (secret && location.protocol === 'http:' && !localStorage.getItem('account-secret')) {
            localStorage.setItem('account-secret', secret);
          }
        },
        { serverUrl: stack.serverUrl, standInUrl: stack.standInUrl, secret: account?.secret },
      );
      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto(path);
      return Object.assign(page, { takeErrors: () => errors.splice(0) });
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
