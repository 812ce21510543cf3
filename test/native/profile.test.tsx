import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, buildSeries } from './support/render-app.tsx';

const LIBRARY = {
  series: [buildSeries(1, 'Crimson Ledger')],
  entries: [{ seriesId: '1', chapter: 9 }],
};

test('Profile shows the totals, the activity and the genres', async () => {
  await renderApp({ ...LIBRARY, path: 'profile' });

  expect(await screen.findByLabelText('Chapters read, 9')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Read today, 0 ch.')).toBeOnTheScreen();
  expect(await screen.findByText('Action')).toBeOnTheScreen();
});

test.each([
  ['Banners', 12],
  ['Frames', 7],
  ['Animations', 5],
])('%s renders its %d options', async (category, expectedCount) => {
  await renderApp({ path: 'banners' });

  await fireEvent.press(await screen.findByRole('tab', { name: category }));

  expect(screen.getAllByRole('radio')).toHaveLength(expectedCount);
});

test('a +1 that unlocks a title is celebrated', async () => {
  await renderApp(LIBRARY);

  await fireEvent.press(
    await screen.findByRole('button', { name: 'Add a chapter to Crimson Ledger' }),
  );

  expect(await screen.findByText('Newly Awakened')).toBeOnTheScreen();
});
