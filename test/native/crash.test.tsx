import { screen } from '@testing-library/react-native';
import { pressButton } from './support/press-button.ts';
import { buildSeries, renderApp } from './support/render-app.tsx';

jest.mock('@tracker/app/src/features/settings/CreditsScreen.tsx', () => ({
  CreditsScreen() {
    throw new Error('Render failed');
  },
}));

test('a screen that throws shows a way back, with the library intact', async () => {
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({
    series: [buildSeries(1, 'Amber Gate')],
    entries: [{ seriesId: '1', chapter: 12 }],
    path: 'credits',
  });

  await pressButton('Back to Continue');
  await pressButton('Add a chapter to Amber Gate');

  expect(await screen.findByRole('button', { name: /Amber Gate.*13/ })).toBeOnTheScreen();
});
