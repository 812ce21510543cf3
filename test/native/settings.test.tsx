import { fireEvent, screen, within } from '@testing-library/react-native';
import { expoAppleSignIn } from '@tracker/app/src/platform/expo-apple-sign-in';
import { http, HttpResponse } from 'msw';
import { SERVER_URL } from './support/api.ts';
import { pressButton } from './support/press-button.ts';
import { buildSeries, renderApp } from './support/render-app.tsx';

function renderSettings({ status, handlers = [], ...options } = {}) {
  const statusHandler = http.get(`${SERVER_URL}/v1/account`, () =>
    HttpResponse.json({
      isAppleSignInEnabled: true,
      isAppleLinked: false,
      recoveryCodeCreatedAt: null,
      ...status,
    }),
  );
  return renderApp({ path: 'settings', handlers: [statusHandler, ...handlers], ...options });
}

test('says so on a device without Sign in with Apple', async () => {
  const appleSignIn = { ...expoAppleSignIn, isAvailable: async () => false };

  await renderSettings({ services: { appleSignIn } });

  expect(await screen.findByText('Only on iPhone and iPad')).toBeOnTheScreen();
});

test('says so on a server without Sign in with Apple', async () => {
  await renderSettings({ status: { isAppleSignInEnabled: false } });

  expect(await screen.findByText('Turned off on this server')).toBeOnTheScreen();
});

test('a recovery code that meets another library shows both, with merge selected', async () => {
  const library = { seriesCount: 42, chapterCount: 900, listCount: 2, recentEntries: [] };
  await renderSettings({
    series: [buildSeries(1, 'Crimson Ledger')],
    entries: [{ seriesId: '1' }],
    handlers: [
      http.post(`${SERVER_URL}/v1/account/recover`, () =>
        HttpResponse.json({ outcome: 'other_account', ticket: 'ticket', library }),
      ),
    ],
  });

  await pressButton(/^Use a recovery code/);
  await fireEvent.changeText(screen.getByLabelText('Recovery code'), 'a'.repeat(24));
  await pressButton('Open my library');

  expect(await screen.findByRole('radio', { name: /^Merge them/ })).toBeChecked();
  expect(within(screen.getByLabelText('On this phone')).getByText('1 series')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('In the account')).getByText('42 series')).toBeOnTheScreen();
});

test('after a deletion with no Apple token, it tells the reader to remove the app', async () => {
  await renderSettings({
    handlers: [
      http.delete(`${SERVER_URL}/v1/account`, () =>
        HttpResponse.json({ needsManualAppleRevocation: true }),
      ),
    ],
  });

  await pressButton('Delete account');
  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressButton('Delete everything');

  expect(await screen.findByText(/remove this app/)).toBeOnTheScreen();
});
