import { fireEvent, screen } from '@testing-library/react-native';
import { pinSeries } from '@tracker/core/library/actions/pins';
import { http } from 'msw';
import { createSyncResponse } from '../support/responses.ts';
import { SERVER_URL } from './support/api.ts';
import { pressButton } from './support/press-button.ts';
import { buildSeries, renderApp } from './support/render-app.tsx';

const LIBRARY = {
  series: [buildSeries(1, 'Amber Gate'), buildSeries(2, 'Blue Harbour')],
  entries: [
    { seriesId: '1', chapter: 12, updatedAt: 2 },
    { seriesId: '2', chapter: 40, updatedAt: 1 },
  ],
};

test.each(['Mosaic', 'Cards', 'Shelf'])('%s logs a chapter on a pinned series', async (layout) => {
  await renderApp({ ...LIBRARY, actions: [pinSeries('1')] });
  await fireEvent.press(screen.getByRole('radio', { name: layout }));

  await pressButton('Add a chapter to Amber Gate');

  expect(await screen.findByText('Ch. 13 / 120')).toBeOnTheScreen();
});

test('a screen reader opens the menu of an item without a long press', async () => {
  await renderApp(LIBRARY);

  await fireEvent(screen.getByRole('button', { name: /^Open Amber Gate/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'openMenu' },
  });

  expect(screen.getByRole('button', { name: 'Pin to the top of Continue' })).toBeOnTheScreen();
});

test('a failed write is reported and leaves the chapter unchanged', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { databases } = await renderApp(LIBRARY);
  await screen.findByRole('button', { name: 'Sync: saved' });
  await databases.get('library.db').execAsync('PRAGMA query_only = ON');

  await pressButton('Add a chapter to Amber Gate');

  expect(await screen.findByText(/That change was not saved/)).toBeOnTheScreen();
  expect(screen.getByText('Ch. 12 / 120')).toBeOnTheScreen();
});

test('"Sync now" sends refused rows again', async () => {
  let isRefusing = true;
  const refuseEntries = http.post(`${SERVER_URL}/v1/sync`, async ({ request }) => {
    const { entries = [] } = (await request.json()).changes;
    const refused = entries.map(({ id }) => ({
      kind: 'entries',
      id,
      code: 'row_limit',
      message: '',
    }));
    return createSyncResponse(isRefusing ? { refused } : {});
  });
  await renderApp({ ...LIBRARY, handlers: [refuseEntries] });
  await pressButton('Sync: needs attention');
  await screen.findByText('Some changes were not accepted');
  isRefusing = false;

  await pressButton('Sync now');

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});
