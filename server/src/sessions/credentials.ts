import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../database/connection.ts';
import type { Session } from './tokens.ts';

/** A secret has 256 random bits, so a fast unsalted hash is sufficient. */
function hashSecret(secret: string): string {
  return hash('sha256', Buffer.from(secret, 'hex'));
}

/** Idempotent under concurrency: the user is inserted only if the credential is. */
export async function findOrCreateCredential(db: Database, secret: string, now: Date) {
  const secretHash = hashSecret(secret);
  const credentialQuery = db
    .selectFrom('credentials')
    .select(['id', 'userId', 'revokedAt'])
    .where('secretHash', '=', secretHash);
  const existing = await credentialQuery.executeTakeFirst();
  if (existing) return existing;

  await sql`
    with credential as (
      insert into credentials (secret_hash, user_id) values (${secretHash}, gen_random_uuid())
      on conflict (secret_hash) do nothing
      returning user_id
    )
    insert into users (id, created_at) select user_id, ${now} from credential
  `.execute(db);
  return credentialQuery.executeTakeFirstOrThrow();
}

export async function isCredentialActive(pool: Pool, session: Session): Promise<boolean> {
  const { rowCount } = await pool.query({
    name: 'is-credential-active',
    text: 'select from credentials where id = $1 and user_id = $2 and revoked_at is null',
    values: [session.credentialId, session.userId],
  });
  return rowCount === 1;
}
