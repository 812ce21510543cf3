import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Database } from './connection.ts';

/** Kysely holds an advisory lock, so that several processes can start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: new FileMigrationProvider({ fs, path, migrationFolder }),
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
