import { afterAll, expect, test } from 'vitest';
import { startTestStack } from '../support/stack.ts';

const stack = await startTestStack({ settings: { CONTACT_EMAIL: 'help@example.com' } });
afterAll(() => stack.close());

test.each([
  ['/terms', 'en', 'Terms of Use', 'renews automatically'],
  ['/terms', 'fr', 'Conditions d’utilisation', 'se renouvelle automatiquement'],
  ['/privacy', 'en', 'Privacy Policy', 'shows no ads'],
  ['/privacy', 'fr', 'Politique de confidentialité', 'aucune publicité'],
])('%s is served in %s with the contact address', async (url, language, title, phrase) => {
  const { body } = await stack.app.inject({ url, headers: { 'accept-language': language } });

  expect(body).toContain(`<h1>${title}</h1>`);
  expect(body).toContain(phrase);
  expect(body).toContain('href="mailto:help@example.com"');
});
