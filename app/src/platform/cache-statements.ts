import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlDatabase } from './sql-database.ts';

/** Keeps write statements prepared, so that each write is one asynchronous call instead of three. */
export function cacheStatements(database: SQLiteDatabase): SqlDatabase {
  const statements = new Map<string, SQLiteStatement>();
  return {
    execAsync: (source) => database.execAsync(source),
    getAllAsync: (source, parameters) => database.getAllAsync(source, parameters),

    async runAsync(source, parameters) {
      const statement = statements.get(source) ?? (await database.prepareAsync(source));
      statements.set(source, statement);
      try {
        await statement.executeAsync(parameters);
      } catch (error) {
        // SQLite repeats the error when a failed statement is reset or finalized.
        statements.delete(source);
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    },
  };
}
