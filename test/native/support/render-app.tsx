import { configure, render, screen } from '@testing-library/react-native';
import { App } from '@tracker/app/src/App.tsx';
import { expoAppleSignIn } from '@tracker/app/src/platform/expo-apple-sign-in';
import { expoPurchaseStore } from '@tracker/app/src/platform/expo-purchase-store';
import { expoPushNotifications } from '@tracker/app/src/platform/expo-push-notifications';
import { Linking } from 'react-native';
import { addEntries, openTestPhone } from '../../support/phone.ts';
import { createMockFetch, SERVER_URL } from './api.ts';

configure({ asyncUtilTimeout: 20_000 });

export { buildSeries } from '../../support/build-series.ts';

/** Renders the whole app, with the phone's adapters, on real SQLite. `path` is a deep link. */
export async function renderApp({
  series = [],
  entries = [],
  actions = [],
  handlers = [],
  path,
  services,
} = {}) {
  const phone = await openTestPhone(
    { serverUrl: SERVER_URL },
    { fetch: createMockFetch(handlers) },
  );
  await phone.catalogue.saveSeries(series);
  for (const action of [addEntries(entries), ...actions]) await phone.library.runAction(action);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `webtoontracker://${path}` : null);

  const appServices = {
    ...phone.services,
    catalogueSnapshot: null,
    appleSignIn: expoAppleSignIn,
    purchaseStore: expoPurchaseStore,
    pushNotifications: expoPushNotifications,
    ...services,
  };
  await render(<App services={appServices} />);
  await screen.findAllByRole(path ? 'button' : 'tab');
  return appServices;
}
