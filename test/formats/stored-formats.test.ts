// The files in v1/ were written by format version 1. Never regenerate them; add a directory.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findEntry, getChapter, getProfile, listNotes } from '@tracker/core/library/selectors';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dropDatabase } from '../../dev/stack/postgres.ts';
import { startStack } from '../../dev/stack/start-stack.ts';
import { openTestPhone } from '../support/phone.ts';
import { createReader, createSecret } from '../support/reader.ts';
import { createTestDatabase } from '../support/stack.ts';

const SERIES_ID = '90000000001';
const secret = '1'.repeat(64);
const directory = mkdtempSync(path.join(tmpdir(), 'tracker-formats-'));

let databaseUrl;
let stack;
beforeAll(async () => {
  cpSync(path.join(import.meta.dirname, 'v1'), directory, { recursive: true });
  databaseUrl = await createTestDatabase();
  execFileSync('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`, `${directory}/server.dump`]);
  stack = await startStack({
    databaseUrl,
    dataDirectory: directory,
    signingKey: createSecret(),
    catalogue: { kind: 'empty' },
  });
});
afterAll(async () => {
  await stack.close();
  await dropDatabase(databaseUrl);
  rmSync(directory, { recursive: true });
});

function expectStoredLibrary(state) {
  expect(findEntry(state, SERIES_ID)).toMatchObject({ status: 'reading', rating: 4.5 });
  expect(getChapter(state, SERIES_ID)).toBe(100.2);
  expect(listNotes(state, SERIES_ID)).toMatchObject([{ text: 'After the duel 😀' }]);
  expect(getProfile(state)).toMatchObject({ pins: [SERIES_ID], topFive: [null, SERIES_ID] });
  expect(state.customSeries.get('custom-zine').title).toBe('A Zine');
  expect(state.lists.get('list').name).toBe('Favourites');
  expect([...state.listItems.keys(), ...state.unlocks.keys()]).toEqual([
    `list:${SERIES_ID}`,
    'unlock',
  ]);
}

test('a version 1 phone library opens whole', async () => {
  const { library } = await openTestPhone(stack, { directory });

  expectStoredLibrary(library.getState());
});

test('a version 1 phone catalogue opens whole', async () => {
  const { catalogue } = await openTestPhone(stack, { directory });

  expect(await catalogue.readSeries([SERIES_ID])).toMatchObject([{ aliases: ['붉은 장부'] }]);
});

test('a version 1 server database serves the whole library to a new phone', async () => {
  const { library, sync } = await openTestPhone(stack, { secret });

  await sync.syncNow();

  expectStoredLibrary(library.getState());
});

test('a version 1 server database keeps its shared link', async () => {
  const reader = await createReader(stack, secret);

  const { url } = (await reader.sendRequest('GET', '/v1/lists/list/share')).json();

  expect(await (await fetch(url)).text()).toContain('Crimson Ledger');
});

test('a tap that a version 1 phone had not sent reaches the server', async () => {
  const { sync } = await openTestPhone(stack, { secret, directory });

  await sync.syncNow();

  const progress = await stack.db
    .selectFrom('chapterProgress')
    .select('chapter')
    .where('id', '=', 'custom-zine')
    .execute();
  expect(progress).toEqual([{ chapter: 4 }]);
});
