import fs from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import { CommandError } from '../command-error.ts';
import type { Database } from './connection.ts';

const MIN_POSTGRES_VERSION = 15;

/** The schema needs no extension and works under any locale. */
async function checkDatabaseSupport(db: Database): Promise<void> {
  const { version, encoding } = await db
    .selectNoFrom([
      sql<string>`current_setting('server_version')`.as('version'),
      sql<string>`current_setting('server_encoding')`.as('encoding'),
    ])
    .executeTakeFirstOrThrow();
  if (Number.parseInt(version) < MIN_POSTGRES_VERSION) {
    throw new CommandError(
      `DATABASE_URL is on PostgreSQL ${version}. Use ${MIN_POSTGRES_VERSION} or later.`,
    );
  }
  if (encoding !== 'UTF8') {
    throw new CommandError(
      `The database at DATABASE_URL has encoding ${encoding}; expected UTF8.\n` +
        'Create one with: createdb --template=template0 --encoding=UTF8 --locale=C <name>',
    );
  }
}

/** Kysely holds an advisory lock, so that several processes can start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  await checkDatabaseSupport(db);
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: new FileMigrationProvider({ fs, path, migrationFolder }),
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
