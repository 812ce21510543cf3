import {
  createModerator,
  listModerators,
  resetModeratorPassword,
  verifyCredentials,
} from '@tracker/server/admin/auth/moderators';
import { generatePassword } from '@tracker/server/admin/auth/passwords';
import type { Database } from '@tracker/server/database/connection';

// New in each process, so that no database is left with a password that is in the repository.
const password = generatePassword();

export async function createDevModerator(db: Database, username = 'moderator') {
  if (!(await listModerators(db)).includes(username)) {
    await createModerator(db, username, password);
  } else if (!(await verifyCredentials(db, username, password))) {
    await resetModeratorPassword(db, username, password);
  }
  return { username, password };
}
