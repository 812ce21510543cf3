import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import type { Actor } from './log/moderation-log.ts';

export const ALREADY_HANDLED_MESSAGE = 'That was already handled, so nothing changed.';

/** Runs `action` in one transaction, so that a change and its log entry commit together. */
export function runModeration<Result>(
  { db, services }: Pick<ServerContext, 'db' | 'services'>,
  username: string,
  action: (transaction: Database, actor: Actor) => Promise<Result>,
): Promise<Result> {
  const actor = { username, now: new Date(services.getTime()) };
  return db.transaction().execute((transaction) => action(transaction, actor));
}
