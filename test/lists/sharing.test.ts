import { addCustomSeries } from '@tracker/core/library/actions/custom-series';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { addSeriesToList, deleteList, updateListDetails } from '@tracker/core/lists/actions';
import { afterAll, describe, expect, test } from 'vitest';
import { sendShareRequest } from '../support/lists.ts';
import { openTestPhone } from '../support/phone.ts';
import { startTestStack } from '../support/stack.ts';
import {
  createLapsedOwner,
  createListOwner,
  createSharedList,
  fetchPage,
  syncActions,
} from './support.ts';

const stack = await startTestStack();
afterAll(() => stack.close());

test('a slug holds 128 bits', async () => {
  const { slug } = await createSharedList(stack);

  expect(Buffer.from(slug, 'base64url')).toHaveLength(16);
});

test('concurrent requests to share create one link', async () => {
  const owner = await createListOwner(stack);

  await Promise.all([1, 2, 3, 4].map(() => sendShareRequest(owner, 'PUT')));

  const shares = stack.db.selectFrom('listShares').selectAll().where('userId', '=', owner.userId);
  expect(await shares.execute()).toHaveLength(1);
});

test('sharing again after unsharing makes a new link, and the old one stays unavailable', async () => {
  const { owner, url: oldUrl } = await createSharedList(stack);

  await sendShareRequest(owner, 'DELETE');
  const { url: newUrl } = await sendShareRequest(owner, 'PUT');

  expect((await fetchPage(newUrl)).status).toBe(200);
  expect((await fetchPage(oldUrl)).status).toBe(404);
});

test('a deleted list that a later edit restores is private', async () => {
  const { owner, url } = await createSharedList(stack);

  await syncActions(owner, [deleteList('list-1')]);
  await syncActions(owner, [addSeriesToList('list-1', '1')]);

  expect((await fetchPage(url)).status).toBe(404);
});

test('a reader cannot share the list of another', async () => {
  await createListOwner(stack);

  const request = sendShareRequest(await openTestPhone(stack), 'PUT');

  await expect(request).rejects.toMatchObject({ status: 404 });
});

test('a reader with the same list id neither reads nor revokes the link of another', async () => {
  const { url } = await createSharedList(stack);
  const otherReader = await createListOwner(stack);

  expect((await sendShareRequest(otherReader, 'GET')).url).toBeNull();
  await sendShareRequest(otherReader, 'DELETE');

  expect((await fetchPage(url)).status).toBe(200);
});

describe('after a lapse', () => {
  test('the server refuses a new link for a read-only list', async () => {
    const { owner } = await createLapsedOwner(stack);

    const request = sendShareRequest(owner, 'PUT', 'list-4');

    await expect(request).rejects.toMatchObject({ status: 403, code: 'list_limit' });
  });

  test('the link of a read-only list works until it is unshared', async () => {
    const { owner, url } = await createLapsedOwner(stack);
    expect((await fetchPage(url)).status).toBe(200);

    await sendShareRequest(owner, 'DELETE', 'list-5');

    expect((await fetchPage(url)).status).toBe(404);
  });
});

describe.each([
  ['name_refused', updateListDetails('list-1', { name: 'Free porn' })],
  ['description_refused', updateListDetails('list-1', { description: 'Free porn' })],
  ['display_name_refused', updateProfile({ displayName: 'Free porn' })],
  [
    'custom_series_refused',
    addCustomSeries('custom-a', { title: 'Free porn', type: null, chapterCount: null }),
  ],
])('the text filter reports %s', (refusal, action) => {
  test('on a request to share', async () => {
    const owner = await createListOwner(stack, { seriesIds: ['custom-a'], actions: [action] });

    await expect(sendShareRequest(owner, 'PUT')).rejects.toMatchObject({ code: refusal });
  });

  test('after a later edit, and withholds the page', async () => {
    const { owner, url } = await createSharedList(stack, { seriesIds: ['custom-a'] });

    await syncActions(owner, [action]);

    expect(await sendShareRequest(owner, 'GET')).toEqual({ url, refusal });
    expect((await fetchPage(url)).status).toBe(404);
  });
});

test('a withheld page returns at the same link once the text is corrected', async () => {
  const { owner, url } = await createSharedList(stack);
  await syncActions(owner, [updateListDetails('list-1', { name: 'Free porn' })]);

  await syncActions(owner, [updateListDetails('list-1', { name: 'Assassin classics' })]);

  expect((await fetchPage(url)).html).toContain('Assassin classics');
});
