import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pauseSeries } from '@tracker/core/library/actions/notes';
import * as Notifications from 'expo-notifications';
import { http, HttpResponse } from 'msw';
import { Linking, Platform } from 'react-native';
import { buildSeries } from '../support/build-series.ts';
import { SERVER_URL } from './support/api.ts';
import { renderApp } from './support/render-app.tsx';

const GRANTED = { granted: true, canAskAgain: true };
const REQUESTABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const SERIES = buildSeries(1, 'Crimson Ledger', { pubStatus: 'hiatus' });

beforeEach(() => jest.clearAllMocks());

function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: () => act(async () => listeners.forEach((listener) => listener())),
  };
}

async function renderWithPermission(permission, { handlers = [], ...options } = {}) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  const registrations = [];
  const registrationHandler = http.put(`${SERVER_URL}/v1/push-device`, async ({ request }) => {
    registrations.push(await request.json());
    return new HttpResponse(null, { status: 204 });
  });
  const foreground = createEventSource();
  const reconnect = createEventSource();
  await renderApp({
    series: [SERIES],
    handlers: [registrationHandler, ...handlers],
    services: {
      subscribeToForeground: foreground.subscribe,
      subscribeToReconnect: reconnect.subscribe,
    },
    ...options,
  });
  return { registrations, foreground, reconnect };
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function putOnHold() {
  await pressControl('radio', 'On hold');
  await pressControl('button', 'Skip');
  await screen.findByRole('radio', { name: 'On hold', checked: true });
}

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

test('asks for permission at the first hold, not at launch', async () => {
  const { registrations } = await renderWithPermission(REQUESTABLE, { path: 'series/1' });
  await screen.findByRole('radio', { name: 'On hold' });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await putOnHold();

  await waitFor(() => expect(registrations).toMatchObject([{ token: 'ExponentPushToken[first]' }]));
});

test('has created the Android channels by the time of the prompt', async () => {
  let hasChannelAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    hasChannelAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length > 0;
    return GRANTED;
  });
  await renderWithPermission(REQUESTABLE, { path: 'settings' });

  await pressControl('button', /Allow on this device/);

  await waitFor(() => expect(hasChannelAtPrompt).toBe(Platform.OS === 'android'));
});

test('does not ask again after a refusal', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce(REQUESTABLE);
  await renderWithPermission(REQUESTABLE, { path: 'series/1' });
  await putOnHold();
  await pressControl('radio', 'Reading');
  await screen.findByRole('radio', { name: 'Reading', checked: true });

  await putOnHold();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('launches when the token call fails, and registers on reconnect', async () => {
  Notifications.getExpoPushTokenAsync.mockRejectedValueOnce(new Error('Network error'));
  const { registrations, reconnect } = await renderWithPermission(GRANTED);
  await waitFor(() => expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalled());

  await reconnect.emit();

  await waitFor(() => expect(registrations).not.toEqual([]));
});

test('registers a token that changes', async () => {
  const { registrations } = await renderWithPermission(GRANTED);
  await waitFor(() => expect(registrations).toHaveLength(1));
  Notifications.getExpoPushTokenAsync.mockResolvedValueOnce({ data: 'ExponentPushToken[second]' });

  await act(async () => Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'native' }));

  await waitFor(() => expect(registrations.at(-1).token).toBe('ExponentPushToken[second]'));
});

test('registers again when the language changes', async () => {
  const { registrations } = await renderWithPermission(GRANTED, { path: 'settings' });
  await waitFor(() => expect(registrations).toHaveLength(1));

  await pressControl('button', /^Language/);
  await pressControl('radio', /Français/);

  await waitFor(() =>
    expect(registrations).toMatchObject([{ language: 'en' }, { language: 'fr' }]),
  );
});

test('registers again when the account changes', async () => {
  let userId = 'first';
  const handlers = [
    http.post(`${SERVER_URL}/v1/sessions`, () => HttpResponse.json({ token: userId, userId })),
    http.post(`${SERVER_URL}/v1/sync`, ({ request }) => {
      const isCurrentToken = request.headers.get('authorization') === `Bearer ${userId}`;
      return isCurrentToken ? undefined : new HttpResponse(null, { status: 401 });
    }),
  ];
  const { registrations, foreground } = await renderWithPermission(GRANTED, { handlers });
  await waitFor(() => expect(registrations).toHaveLength(1));

  userId = 'second';
  await foreground.emit();

  await waitFor(() => expect(registrations).toHaveLength(2));
});

test('opens the system settings when permission is blocked', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderWithPermission(BLOCKED, { path: 'settings' });

  await pressControl('button', /Enable in system settings/);

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('notices on foreground that permission was granted', async () => {
  const { registrations, foreground } = await renderWithPermission(BLOCKED, { path: 'settings' });
  await screen.findByText('Enable in system settings');

  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  await foreground.emit();

  await waitFor(() => expect(registrations).toHaveLength(1));
  expect(screen.queryByText('Enable in system settings')).toBeNull();
});

test('a return push that launched the app opens the series with its pause note', async () => {
  const response = createResponse({ kind: 'return', seriesId: SERIES.id });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const note = { text: 'After the trial', chapter: null, notifyAtChapter: null };

  await renderWithPermission(GRANTED, { path: 'library', actions: [pauseSeries(SERIES.id, note)] });

  expect(await screen.findByText('Where you left off')).toBeOnTheScreen();
});

test('a tapped digest opens Continue', async () => {
  await renderWithPermission(GRANTED, { path: 'settings' });
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  await act(async () => listener(createResponse({ kind: 'digest' })));

  expect(await screen.findByRole('tab', { name: 'Continue' })).toBeSelected();
});
