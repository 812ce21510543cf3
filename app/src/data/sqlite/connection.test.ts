import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openNodeDatabase } from '../../../../test/support/device.ts';
import { DatabaseTooNewError, openConnection } from './connection.ts';

const FIRST_MIGRATION = 'CREATE TABLE progress (chapter REAL); INSERT INTO progress VALUES (12)';
const SECOND_MIGRATION =
  'ALTER TABLE progress ADD COLUMN rating REAL; UPDATE progress SET chapter = chapter + 1';
const MIGRATIONS = [FIRST_MIGRATION, SECOND_MIGRATION];

const readProgress = (database) => database.getAllAsync('SELECT * FROM progress', []);

test('a migration that fails midway changes nothing', async () => {
  const database = openNodeDatabase();

  await expect(
    openConnection(database, [FIRST_MIGRATION, `${SECOND_MIGRATION}; INVALID`]),
  ).rejects.toThrow('syntax');

  expect(await readProgress(database)).toEqual([{ chapter: 12 }]);
});

test('a migration whose process is killed before the commit applies once at the next launch', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tracker-migration-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'library.db');
  const script = `
    import { DatabaseSync } from 'node:sqlite';
    import { openConnection } from './connection.ts';
    const database = new DatabaseSync(${JSON.stringify(filePath)});
    const migrations = ${JSON.stringify(MIGRATIONS)};
    await openConnection({
      getAllAsync: async (source) => database.prepare(source).all(),
      async execAsync(source) {
        database.exec(source);
        if (source === migrations[1]) process.kill(process.pid, 'SIGKILL');
      },
    }, migrations);`;
  const { signal } = spawnSync(process.execPath, ['--input-type=module', '-e', script], {
    cwd: import.meta.dirname,
  });
  expect(signal).toBe('SIGKILL');

  const database = openNodeDatabase(filePath);
  await openConnection(database, MIGRATIONS);

  expect(await readProgress(database)).toEqual([{ chapter: 13, rating: null }]);
});

test('a database from a later release is refused', async () => {
  const database = openNodeDatabase();
  await openConnection(database, MIGRATIONS);

  await expect(openConnection(database, [FIRST_MIGRATION])).rejects.toThrow(DatabaseTooNewError);
});
