import { screen } from '@testing-library/react-native';
import { createI18n } from '@tracker/app/src/i18n/i18n.ts';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { renderApp } from './support/render-app.tsx';

test('opens on the Continue tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Continue' })).toBeSelected();
});

test('uses the language of the profile', async () => {
  await renderApp({ actions: [updateProfile({ locale: 'fr' })] });

  expect(await screen.findByRole('tab', { name: 'Bibliothèque' })).toBeOnTheScreen();
});

test('treats zero as singular in French without the built-in Intl.PluralRules', () => {
  expect(createI18n('fr').t('common.chapterCount', { count: 0 })).toBe('0 chapitre');
});

test.each([
  ['series/..%2Faccount', 'button', 'Back'],
  ['series/custom-unknown?showNote=a&showNote=b', 'button', 'Back'],
  ['series/1?seriesId=2&seriesId=3', 'button', 'Back'],
  ['series/1?seriesId', 'button', 'Back'],
  ['list/__proto__', 'button', 'Back'],
  ['pro/constructor', 'button', 'Cancel'],
  ['series/%E0%A4%A', 'tab', 'Continue'],
  ['series', 'tab', 'Continue'],
  ['?screen=Unknown&state=1', 'tab', 'Continue'],
])('the malformed link %s opens a usable screen', async (path, role, name) => {
  await renderApp({ path });

  expect(screen.getByRole(role, { name })).toBeOnTheScreen();
});
