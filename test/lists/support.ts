import { expect } from 'vitest';
import { createNumberedLists, sendShareRequest } from '../support/lists.ts';
import { openTestPhone } from '../support/phone.ts';
import { createSecret } from '../support/reader.ts';

export async function commitActions({ library }, actions) {
  for (const action of actions) {
    expect(await library.runAction(action)).toMatchObject({ outcome: 'committed' });
  }
}

export async function syncActions(phone, actions) {
  await commitActions(phone, actions);
  await phone.sync.syncNow();
}

/** A phone whose account has the synced list `list-1`. */
export async function createListOwner(stack, { seriesIds = [], actions = [] } = {}) {
  const secret = createSecret();
  const phone = await openTestPhone(stack, { secret });
  await syncActions(phone, [...createNumberedLists(1, seriesIds), ...actions]);
  const { userId } = await phone.session.getSession();
  return { ...phone, secret, userId };
}

export async function createSharedList(stack, options) {
  const owner = await createListOwner(stack, options);
  const { url } = await sendShareRequest(owner, 'PUT');
  return { owner, url, slug: url.split('/').at(-1) };
}

/** A phone on the free plan that created `list-1` to `list-5` and shared `list-5` while on Pro. */
export async function createLapsedOwner(stack) {
  const owner = await createListOwner(stack);
  const setProExpiry = async (proExpiresAt) => {
    await stack.db
      .updateTable('users')
      .set({ proExpiresAt })
      .where('id', '=', owner.userId)
      .execute();
    await owner.sync.syncNow();
  };
  await setProExpiry(new Date(Date.now() + 3_600_000));
  await syncActions(owner, createNumberedLists(5).slice(1));
  const { url } = await sendShareRequest(owner, 'PUT', 'list-5');
  await setProExpiry(new Date(0));
  return { owner, url };
}

export async function fetchPage(url, init) {
  const response = await fetch(url, init);
  return { status: response.status, headers: response.headers, html: await response.text() };
}

export function submitReport(url, form = { reason: 'spam', details: '' }) {
  return fetchPage(`${url}/report`, { method: 'POST', body: new URLSearchParams(form) });
}
