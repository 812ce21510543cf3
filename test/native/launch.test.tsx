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
