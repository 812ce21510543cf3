import { existsSync } from 'node:fs';
import { CommandError } from '../command-error.ts';
import { configSchema, parseSettings } from '../config.ts';
import { connectDatabase } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { runCommand } from '../run-command.ts';
import { completeRestore } from './replay.ts';

await runCommand(async () => {
  const settings = parseSettings(
    configSchema.pick({ DATABASE_URL: true, JOURNAL_DIRECTORY: true }),
    process.env,
  );
  if (!existsSync(settings.JOURNAL_DIRECTORY)) {
    throw new CommandError(`JOURNAL_DIRECTORY ${settings.JOURNAL_DIRECTORY} does not exist`);
  }
  const { db, pool } = connectDatabase(settings, console.error);
  await migrateDatabase(db);
  const { replayedCount, truncatedLines } = await completeRestore(db, settings.JOURNAL_DIRECTORY);
  await pool.end();

  for (const location of truncatedLines) console.warn(`Skipped a truncated entry at ${location}`);
  console.log(`Replayed ${replayedCount} journal entries and started a new epoch.`);
});
