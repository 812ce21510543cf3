import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { deleteList } from '@tracker/core/lists/actions';
import { completeRestore } from '@tracker/server/journal/replay';
import {
  banListOwner,
  countReportedLists,
  dismissListReports,
  listReportedLists,
  takeDownList,
} from '@tracker/server/lists/moderation';
import { MAX_OPEN_REPORTS_PER_LIST } from '@tracker/server/lists/reports';
import { transferShares } from '@tracker/server/lists/transfer-shares';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createNumberedLists, sendShareRequest } from '../support/lists.ts';
import { startTestStack } from '../support/stack.ts';
import { createSharedList, fetchPage, submitReport, syncActions } from './support.ts';

const stack = await startTestStack();
const { db, journal, config } = stack.context;
afterAll(() => stack.close());
beforeEach(async () => {
  await db.deleteFrom('listReports').execute();
});

function moderateList(decide, slug) {
  return db.transaction().execute((transaction) => decide(transaction, journal, slug));
}

describe('reports', () => {
  test('a report reaches the queue with the content of the list', async () => {
    const { url, slug } = await createSharedList(stack);

    await submitReport(url, { reason: 'hate', details: 'First line\r\nSecond' });

    expect(await listReportedLists(db, 10)).toMatchObject([
      { slug, name: 'List 1', reports: [{ reason: 'hate', details: 'First line\nSecond' }] },
    ]);
  });

  test.each([
    ['no reason', { details: 'Typed text' }],
    ['details that are too long', { reason: 'spam', details: 'Typed text'.repeat(51) }],
    ['a NUL character', { reason: 'spam', details: 'Typed text\0' }],
  ])('a report with %s shows the form again with its text', async (_, form) => {
    const { url } = await createSharedList(stack);

    const response = await submitReport(url, form);

    expect(response).toMatchObject({ status: 400, html: expect.stringContaining('Typed text') });
    expect(await countReportedLists(db)).toBe(0);
  });

  test('the open reports of one list are capped', async () => {
    const { url } = await createSharedList(stack);

    for (let index = 0; index <= MAX_OPEN_REPORTS_PER_LIST; index++) await submitReport(url);

    const [{ reports }] = await listReportedLists(db, 10);
    expect(reports).toHaveLength(MAX_OPEN_REPORTS_PER_LIST);
  });

  test('an unshared list leaves the queue until it is shared again', async () => {
    const { owner, url } = await createSharedList(stack);
    await submitReport(url);

    await sendShareRequest(owner, 'DELETE');
    expect(await countReportedLists(db)).toBe(0);

    await sendShareRequest(owner, 'PUT');
    expect(await countReportedLists(db)).toBe(1);
  });

  test('a dismissal empties the queue and keeps the page', async () => {
    const { url, slug } = await createSharedList(stack);
    await submitReport(url);

    await dismissListReports(db, slug);

    expect(await countReportedLists(db)).toBe(0);
    expect((await fetchPage(url)).status).toBe(200);
  });
});

describe.each([
  { decide: takeDownList, refusal: 'list_taken_down', otherListStatus: 200 },
  { decide: banListOwner, refusal: 'sharing_banned', otherListStatus: 404 },
])('$refusal', ({ decide, refusal, otherListStatus }) => {
  test('revokes the link and prevents a new one', async () => {
    const { owner, url, slug } = await createSharedList(stack);

    await moderateList(decide, slug);

    expect((await fetchPage(url)).status).toBe(404);
    await expect(sendShareRequest(owner, 'PUT')).rejects.toMatchObject({ code: refusal });
  });

  test(`leaves the owner’s other list with status ${otherListStatus}`, async () => {
    const { owner, slug } = await createSharedList(stack, { actions: createNumberedLists(2) });
    const otherList = await sendShareRequest(owner, 'PUT', 'list-2');

    await moderateList(decide, slug);

    expect((await fetchPage(otherList.url)).status).toBe(otherListStatus);
  });

  test('is decided once when two moderators act together', async () => {
    const { slug } = await createSharedList(stack);

    const results = await Promise.all([moderateList(decide, slug), moderateList(decide, slug)]);

    expect(results.toSorted()).toEqual([false, true]);
  });

  test('follows a merge, and revokes the survivor’s link to the same list', async () => {
    const sanctioned = await createSharedList(stack);
    const survivor = await createSharedList(stack);
    await moderateList(decide, sanctioned.slug);

    await transferShares(db, sanctioned.owner.userId, survivor.owner.userId);

    expect(await sendShareRequest(survivor.owner, 'GET')).toEqual({ url: null, refusal });
  });
});

test('after a merge both links of one list work, and unsharing revokes both', async () => {
  const [absorbed, survivor] = [await createSharedList(stack), await createSharedList(stack)];
  const fetchPages = () => Promise.all([fetchPage(absorbed.url), fetchPage(survivor.url)]);

  await transferShares(db, absorbed.owner.userId, survivor.owner.userId);
  await db.deleteFrom('users').where('id', '=', absorbed.owner.userId).execute();
  expect(await fetchPages()).toMatchObject([{ status: 200 }, { status: 200 }]);

  await sendShareRequest(survivor.owner, 'DELETE');
  expect(await fetchPages()).toMatchObject([{ status: 404 }, { status: 404 }]);
});

describe('the journal', () => {
  /** Returns the rows of `list` to their state just after it was shared. */
  async function restoreBackup({ owner: { userId }, slug, url }) {
    await db.deleteFrom('listTakedowns').execute();
    await db.deleteFrom('sharingBans').execute();
    await db.updateTable('lists').set({ removed: false }).where('userId', '=', userId).execute();
    const share = { slug, userId, listId: 'list-1', createdAt: new Date() };
    await db.insertInto('listShares').values(share).execute();
    expect((await fetchPage(url)).status).toBe(200);
  }

  test.each([
    ['an unshare', ({ owner }) => sendShareRequest(owner, 'DELETE'), null],
    ['a deletion', ({ owner }) => syncActions(owner, [deleteList('list-1')]), null],
    ['a takedown', ({ slug }) => moderateList(takeDownList, slug), 'list_taken_down'],
    ['a ban', ({ slug }) => moderateList(banListOwner, slug), 'sharing_banned'],
  ])('replays %s after a restore', async (_, withdrawList, refusal) => {
    const list = await createSharedList(stack);
    await withdrawList(list);
    await restoreBackup(list);

    await completeRestore(db, config.JOURNAL_DIRECTORY);

    expect(await sendShareRequest(list.owner, 'GET')).toEqual({ url: null, refusal });
  });

  test('keeps a link that was made after the journaled unshare', async () => {
    const { owner } = await createSharedList(stack);
    await sendShareRequest(owner, 'DELETE');
    const { url } = await sendShareRequest(owner, 'PUT');

    await completeRestore(db, config.JOURNAL_DIRECTORY);

    expect((await fetchPage(url)).status).toBe(200);
  });

  test('holds neither the slug nor the name of a list', async () => {
    const { slug } = await createSharedList(stack);

    await moderateList(takeDownList, slug);

    const [fileName] = await readdir(config.JOURNAL_DIRECTORY);
    const journalText = await readFile(path.join(config.JOURNAL_DIRECTORY, fileName), 'utf8');
    expect(journalText).toContain('list_taken_down');
    expect(journalText).not.toContain(slug);
    expect(journalText).not.toContain('List 1');
  });
});
