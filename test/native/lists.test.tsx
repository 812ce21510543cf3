import { fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Platform, Share } from 'react-native';
import { createNumberedLists } from '../support/lists.ts';
import { SERVER_URL } from './support/api.ts';
import { pressButton } from './support/press-button.ts';
import { buildSeries, renderApp } from './support/render-app.tsx';

const LIST_EDITOR = {
  series: [buildSeries(1, 'Crimson Ledger'), buildSeries(2, 'The Tower Climber')],
  actions: createNumberedLists(1, ['1', '2']),
  path: 'list/list-1',
};

test('a new list opens in the editor', async () => {
  await renderApp({ path: 'lists' });

  await pressButton('New list');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Summer picks');
  await pressButton('Create list');

  expect(await screen.findByRole('heading', { name: 'Summer picks' })).toBeOnTheScreen();
});

test('a series moves without dragging', async () => {
  await renderApp(LIST_EDITOR);

  await pressButton('Options for The Tower Climber');
  await pressButton('Move up');

  expect(await screen.findByRole('button', { name: '1. The Tower Climber' })).toBeOnTheScreen();
});

test('the link of a shared list goes to the share sheet', async () => {
  const url = `${SERVER_URL}/l/slug`;
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const handlers = [
    http.get(`${SERVER_URL}/v1/lists/list-1/share`, () =>
      HttpResponse.json({ url, refusal: null }),
    ),
  ];
  await renderApp({ ...LIST_EDITOR, handlers });

  await pressButton('Send link');

  expect(share).toHaveBeenCalledWith(Platform.OS === 'ios' ? { url } : { message: url });
});
