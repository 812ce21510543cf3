import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { CommandError } from '../command-error.ts';
import { configSchema, parseSettings } from '../config.ts';
import { connectDatabase, type Database } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { runCommand } from '../run-command.ts';
import {
  createModerator,
  deleteModerator,
  listModerators,
  resetModeratorPassword,
} from './auth/moderators.ts';
import { generatePassword } from './auth/passwords.ts';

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

/** Returns the requested operation, which resolves to the text to print. */
function selectOperation(): (db: Database) => Promise<string> {
  const { positionals, values } = parseArguments();
  const [command, username] = positionals;
  if (command === 'list' && !username) return async (db) => (await listModerators(db)).join('\n');
  if (!username || positionals.length > 2) throw new CommandError(USAGE);

  if (command === 'remove') {
    return async (db) => {
      await deleteModerator(db, username);
      return `Removed ${username}.`;
    };
  }
  if (command !== 'add' && command !== 'reset-password') throw new CommandError(USAGE);

  const storePassword = command === 'add' ? createModerator : resetModeratorPassword;
  const isGenerated = !values['password-stdin'];
  return async (db) => {
    const password = isGenerated
      ? generatePassword()
      : (await text(process.stdin)).replace(/\r?\n$/, '');
    await storePassword(db, username, password);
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
