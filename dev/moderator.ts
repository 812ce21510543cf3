import { createModerator, listModerators } from '@tracker/server/admin/auth/moderators';
import type { Database } from '@tracker/server/database/connection';

const PASSWORD = 'local-development';

export async function createDevModerator(db: Database, username = 'moderator') {
  const usernames = await listModerators(db);
  if (!usernames.includes(username)) await createModerator(db, username, PASSWORD);
  return { username, password: PASSWORD };
}
