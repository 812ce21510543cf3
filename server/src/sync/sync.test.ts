import { ACCOUNT_ROW_LIMITS } from '@tracker/core/limits';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createReader } from '../../../test/support/reader.ts';
import { startTestStack } from '../../../test/support/stack.ts';
import { lockUser } from '../database/lock-user.ts';

let stack;
let reader;
beforeAll(async () => {
  stack = await startTestStack({ settings: { LOG_LEVEL: 'silent' } });
});
beforeEach(async () => {
  reader = await createReader(stack);
});
afterAll(() => stack.close());

const sendSync = async (body, caller = reader) =>
  (await caller.sendRequest('POST', '/v1/sync', body)).json();
const pullAll = async (caller = reader) => (await sendSync({}, caller)).changes;

function buildRecord(id, fields, stamp = 1) {
  return {
    id,
    ...fields,
    stamps: Object.fromEntries(Object.keys(fields).map((field) => [field, stamp])),
  };
}

function buildEvent(id, to, replaces = []) {
  return { id, seriesId: '1', from: 0, to, source: 'set', at: 1, localDay: '2027-01-01', replaces };
}

function buildEntries(firstId, count) {
  return Array.from({ length: count }, (_, index) =>
    buildRecord(String(firstId + index), { status: 'plan' }),
  );
}

test('an invalid row is refused alone', async () => {
  const entries = [buildRecord('1', { rating: 9 }), null, buildRecord('2', { rating: 4 })];

  const { refused } = await sendSync({ changes: { entries } });

  expect(refused).toMatchObject([
    { id: '1', code: 'invalid_row' },
    { id: null, code: 'invalid_row' },
  ]);
  expect((await pullAll()).entries).toMatchObject([{ id: '2', rating: 4 }]);
});

test.each([['😀'], ['👨‍👩‍👧‍👦'], ['한']])(
  'a note of 500 × %s is stored, and one of 501 is refused',
  async (character) => {
    const notes = [500, 501].map((length) =>
      buildRecord(`n${length}`, { text: character.repeat(length) }),
    );

    const { refused } = await sendSync({ changes: { notes } });

    expect(refused).toMatchObject([{ id: 'n501' }]);
    expect((await pullAll()).notes).toMatchObject([{ text: character.repeat(500) }]);
  },
);

test.each([['a\0b'], ['a\ud800b']])(
  'text that PostgreSQL cannot store is refused: %j',
  async (text) => {
    const { refused } = await sendSync({ changes: { notes: [buildRecord('n', { text })] } });

    expect(refused).toMatchObject([{ id: 'n', code: 'invalid_row' }]);
  },
);

test('a field without a stamp overwrites nothing', async () => {
  await sendSync({ changes: { entries: [buildRecord('1', { rating: 4 })] } });

  await sendSync({
    changes: { entries: [{ ...buildRecord('1', { status: 'dropped' }, 9), rating: 1 }] },
  });

  expect((await pullAll()).entries).toMatchObject([
    { rating: 4, status: 'dropped', stamps: { rating: 1, status: 9 } },
  ]);
});

test('a repeated request writes nothing', async () => {
  const changes = { entries: buildEntries(1, 1), events: [buildEvent('a', 1)] };

  const first = await sendSync({ changes });
  const second = await sendSync({ changes });

  expect(second.cursor).toEqual(first.cursor);
});

test('the cached chapter is right when a correction arrives before the event it replaces', async () => {
  await sendSync({ changes: { events: [buildEvent('correction', 10, ['original'])] } });
  await sendSync({ changes: { events: [buildEvent('original', 40)] } });

  const progress = await stack.db
    .selectFrom('chapterProgress')
    .select('chapter')
    .where('userId', '=', reader.userId)
    .execute();

  expect(progress).toEqual([{ chapter: 10 }]);
});

test('concurrent requests of one account all take effect', async () => {
  await Promise.all(
    buildEntries(1, 40).map((entry) => sendSync({ changes: { entries: [entry] } })),
  );

  expect((await pullAll()).entries).toHaveLength(40);
});

test('a write to an account that stays locked answers 503', async () => {
  const response = await stack.db.transaction().execute(async (transaction) => {
    await lockUser(transaction, reader.userId);
    return reader.sendRequest('POST', '/v1/sync', { changes: { entries: buildEntries(1, 1) } });
  });

  expect(response.statusCode).toBe(503);
});

test('pages deliver every row exactly once', async () => {
  for (const firstId of [1, 1001, 2001])
    await sendSync({ changes: { entries: buildEntries(firstId, 1000) } });

  const firstPage = await sendSync({});
  const secondPage = await sendSync({ cursor: firstPage.cursor });

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  const ids = [...firstPage.changes.entries, ...secondPage.changes.entries].map(({ id }) => id);
  expect(ids).toEqual(buildEntries(1, 3000).map(({ id }) => id));
});

test('large rows are spread over pages of bounded size', async () => {
  const seriesOrder = Array.from({ length: 500 }, (_, index) => `custom-${index}`.padEnd(70, 'x'));
  for (let index = 0; index < 60; index++) {
    await sendSync({ changes: { lists: [buildRecord(`list-${index}`, { seriesOrder })] } });
  }

  const firstPage = await sendSync({});
  const secondPage = await sendSync({ cursor: firstPage.cursor });

  expect(JSON.stringify(firstPage).length).toBeLessThan(1_500_000);
  expect([...firstPage.changes.lists, ...secondPage.changes.lists]).toHaveLength(60);
});

test('a request over the row limit is refused with the limit', async () => {
  const { error } = await sendSync({ changes: { entries: buildEntries(1, 1001) } });

  expect(error.message).toContain('at most 1000 rows');
});

test('a full account refuses new rows and still accepts edits', async () => {
  await sendSync({ changes: { entries: buildEntries(1, 1) } });
  const rowCounts = { entries: ACCOUNT_ROW_LIMITS.entries };
  await stack.db.updateTable('users').set({ rowCounts }).where('id', '=', reader.userId).execute();

  const { refused } = await sendSync({
    changes: { entries: ['1', '2'].map((id) => buildRecord(id, { rating: 5 })) },
  });

  expect(refused).toMatchObject([{ id: '2', code: 'row_limit' }]);
  expect((await pullAll()).entries).toMatchObject([{ id: '1', rating: 5 }]);
});

test('another account with the same row ids changes nothing of the first', async () => {
  await sendSync({ changes: { notes: [buildRecord('n', { text: 'private' })] } });

  await sendSync(
    { changes: { notes: [{ ...buildRecord('n', { text: 'other' }, 9), userId: reader.userId }] } },
    await createReader(stack),
  );

  expect((await pullAll()).notes).toMatchObject([{ text: 'private' }]);
});

test('the cursor of another account returns none of its rows', async () => {
  const { cursor } = await sendSync({ changes: { entries: buildEntries(1, 1) } });

  const response = await sendSync({ cursor: { ...cursor, version: 0 } }, await createReader(stack));

  expect([response.reset, response.changes]).toEqual([true, {}]);
});
