import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from './sql-database.ts';

export async function openDatabase(name: string): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(name);
  // WAL needs one fsync per commit; FULL keeps that commit through a power loss.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return database;
}
