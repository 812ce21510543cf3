import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './support/press-button.ts';
import { buildSeries, renderApp } from './support/render-app.tsx';

const LIBRARY = {
  series: [buildSeries(1, 'Amber Gate'), buildSeries(2, 'Blue Harbour')],
  entries: [{ seriesId: '1' }, { seriesId: '2', status: 'plan' }],
  path: 'library',
};

test('the empty Library offers an import', async () => {
  await renderApp({ path: 'library' });

  expect(await screen.findByRole('button', { name: 'Import a library' })).toBeOnTheScreen();
});

test('the tab counts follow the search', async () => {
  await renderApp(LIBRARY);

  await fireEvent.changeText(await screen.findByLabelText('Search your library'), 'harbour');

  expect(await screen.findByRole('tab', { name: 'Reading, 0' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Plan to read, 1' })).toBeOnTheScreen();
});

test('a screen reader removes an entry without a swipe', async () => {
  await renderApp(LIBRARY);
  const row = await screen.findByRole('button', { name: /^Open Amber Gate/ });

  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  await pressButton('Remove');

  expect(await screen.findByRole('tab', { name: 'All, 1' })).toBeOnTheScreen();
});

test('a custom series needs a title', async () => {
  await renderApp({ path: 'library' });
  await pressButton('Add a series');
  await pressButton('Add a custom series');

  await pressButton('Add to library');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
});
