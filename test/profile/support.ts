import { addEntries, openTestPhone } from '../support/phone.ts';

/** A phone that holds `entries` and has no connection. */
export async function openOfflinePhone(entries = [], options = {}) {
  const phone = await openTestPhone(
    { serverUrl: 'http://localhost' },
    { fetch: () => Promise.reject(new TypeError('Network request failed')), ...options },
  );
  await phone.library.runAction(addEntries(entries));
  return phone;
}

/** Runs `actions` in order, and returns the resulting state. */
export async function runActions({ library }, actions) {
  for (const action of actions) await library.runAction(action);
  return library.getState();
}

export function redirectSeries(id, redirectTo) {
  return () => ({ patches: [{ kind: 'customSeries', id, fields: { redirectTo } }] });
}
