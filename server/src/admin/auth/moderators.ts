import { CommandError } from '../../command-error.ts';
import type { Database } from '../../database/connection.ts';
import { hashPassword, verifyPassword } from './passwords.ts';

const USERNAME_PATTERN = /^[a-z0-9][a-z0-9._-]{1,39}$/;
const PASSWORD_LENGTH = { min: 12, max: 200 };

function hashNewPassword(password: string): Promise<string> {
  const { min, max } = PASSWORD_LENGTH;
  if (password.length < min || password.length > max) {
    throw new CommandError(`The password must have ${min} to ${max} characters.`);
  }
  return hashPassword(password);
}

function createUnknownModeratorError(username: string): CommandError {
  return new CommandError(`No moderator is named ${username}.`);
}

export async function listModerators(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('moderators').select('username').orderBy('username').execute();
  return rows.map(({ username }) => username);
}

export async function createModerator(db: Database, username: string, password: string) {
  if (!USERNAME_PATTERN.test(username)) {
    throw new CommandError('The username must have 2 to 40 characters among a-z 0-9 . _ -');
  }
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('moderators')
    .values({ username, passwordHash: await hashNewPassword(password) })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) throw new CommandError(`Moderator ${username} already exists.`);
}

/** Also ends the moderator's sessions. */
export async function resetModeratorPassword(db: Database, username: string, password: string) {
  const passwordHash = await hashNewPassword(password);
  await db.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('moderators')
      .set({ passwordHash })
      .where('username', '=', username)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw createUnknownModeratorError(username);
    await transaction.deleteFrom('moderatorSessions').where('username', '=', username).execute();
  });
}

export async function deleteModerator(db: Database, username: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('moderators')
    .where('username', '=', username)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw createUnknownModeratorError(username);
}

export async function verifyCredentials(db: Database, username: string, password: string) {
  const moderator = await db
    .selectFrom('moderators')
    .select('passwordHash')
    .where('username', '=', username)
    .executeTakeFirst();
  if (moderator) return verifyPassword(password, moderator.passwordHash);
  // Takes as long as a verification, so that the response time does not reveal usernames.
  await hashPassword(password);
  return false;
}
