import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { CommandError } from '../command-error.ts';
import { configSchema, parseSettings } from '../config.ts';
import { connectDatabase, type Database } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { openJournal } from '../journal/journal.ts';
import { runCommand } from '../run-command.ts';
import {
  createModerator,
  deleteModerator,
  listModerators,
  resetModeratorPassword,
} from './auth/moderators.ts';
import { generatePassword } from './auth/passwords.ts';
import { journalPasswordWithdrawal } from './withdrawals.ts';

const USAGE = `Usage: npm run moderator -- <command>
  add <username> [--password-stdin]
  reset-password <username> [--password-stdin]
  remove <username>
  list
Without --password-stdin, a password is generated and printed once.`;

function parseArguments() {
  try {
    return parseArgs({
      options: { 'password-stdin': { type: 'boolean' } },
      allowPositionals: true,
    });
  } catch {
    throw new CommandError(USAGE);
  }
}

async function withdrawPassword(db: Database, username: string, operation: () => Promise<void>) {
  const settings = parseSettings(configSchema.pick({ JOURNAL_DIRECTORY: true }), process.env);
  const journal = await openJournal(settings.JOURNAL_DIRECTORY, Date.now);
  await journalPasswordWithdrawal(db, journal, username, operation);
}

/** Returns the requested operation, which resolves to the text to print. */
function selectOperation(): (db: Database) => Promise<string> {
  const { positionals, values } = parseArguments();
  const [command, username] = positionals;
  if (command === 'list' && !username) return async (db) => (await listModerators(db)).join('\n');
  if (!username || positionals.length > 2) throw new CommandError(USAGE);

  if (command === 'remove') {
    return async (db) => {
      await withdrawPassword(db, username, () => deleteModerator(db, username));
      return `Removed ${username}.`;
    };
  }
  if (command !== 'add' && command !== 'reset-password') throw new CommandError(USAGE);

  const isGenerated = !values['password-stdin'];
  return async (db) => {
    const password = isGenerated
      ? generatePassword()
      : (await text(process.stdin)).replace(/\r?\n$/, '');
    if (command === 'add') await createModerator(db, username, password);
    else await withdrawPassword(db, username, () => resetModeratorPassword(db, username, password));
    return `${username} can sign in at /admin.${isGenerated ? `\nPassword: ${password}` : ''}`;
  };
}

await runCommand(async () => {
  const runOperation = selectOperation();
  const settings = parseSettings(configSchema.pick({ DATABASE_URL: true }), process.env);
  const { db, pool } = connectDatabase(settings, console.error);
  await migrateDatabase(db);
  console.log(await runOperation(db));
  await pool.end();
});
