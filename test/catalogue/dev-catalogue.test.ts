import { expect, onTestFinished, test } from 'vitest';
import { readCatalogueFile } from '../../dev/mangaupdates/catalogue-file.ts';
import { claimDatabase, parseCatalogueSetting } from '../../dev/mangaupdates/dev-catalogue.ts';
import { dropDatabase, runSql } from '../../dev/stack/postgres.ts';
import { createTestDatabase } from '../support/stack.ts';

async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

test.each([
  [undefined, 'sample'],
  ['live', 'live'],
  [import.meta.filename, 'file'],
])('CATALOGUE=%s selects the %s catalogue', (setting, kind) => {
  expect(parseCatalogueSetting(setting)).toMatchObject({ kind });
});

test('names a catalogue file that does not exist', () => {
  expect(() => parseCatalogueSetting('missing.jsonl')).toThrow(/no file .*missing\.jsonl/);
});

test('names the line of a catalogue file that is not a series', () => {
  expect(() => readCatalogueFile(import.meta.filename)).toThrow('test.ts:1 is not a series');
});

test('a database accepts only the catalogue that it was first used with', async () => {
  const databaseUrl = await createTemporaryDatabase();
  await claimDatabase(databaseUrl, { kind: 'sample' });

  await expect(claimDatabase(databaseUrl, { kind: 'live' })).rejects.toThrow('"sample"');
  await expect(claimDatabase(databaseUrl, { kind: 'sample' })).resolves.toBeUndefined();
});

test('the database of a production server refuses the sample', async () => {
  const databaseUrl = await createTemporaryDatabase();
  await runSql(databaseUrl, 'create table series ()');

  await expect(claimDatabase(databaseUrl, { kind: 'sample' })).rejects.toThrow('"live"');
});
