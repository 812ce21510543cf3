import { openDatabaseAsync } from 'expo-sqlite';
import { cacheStatements } from './cache-statements.ts';
import type { SqlDatabase } from './sql-database.ts';

// On Android two handles of one file share a connection, which closes when either is collected.
const databasesByName = new Map<string, SqlDatabase>();

/** A retried launch receives the handle of the first attempt. */
export async function openDatabase(name: string): Promise<SqlDatabase> {
  const database = databasesByName.get(name) ?? cacheStatements(await openDatabaseAsync(name));
  databasesByName.set(name, database);
  // WAL needs one fsync per commit; FULL keeps that commit through a power loss.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return database;
}
