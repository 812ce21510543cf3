import type { Database } from '@tracker/server/database/connection';

// SCAFFOLD
export async function createDevModerator(_db: Database) {
  return { username: '', password: '' };
}
