import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table apple_identities (
      hash text primary key,
      user_id uuid not null references users on delete cascade,
      encrypted_grant text not null,
      authorized_at timestamptz not null
    );
    create index on apple_identities (user_id);

    create table apple_credentials (
      identity_hash text not null references apple_identities on delete cascade,
      credential_id uuid not null references credentials on delete cascade,
      primary key (identity_hash, credential_id)
    );

    create table apple_nonces (
      user_id uuid not null references users on delete cascade,
      credential_id uuid not null references credentials on delete cascade,
      hash text not null,
      expires_at timestamptz not null,
      primary key (user_id, credential_id)
    );

    create table recovery_codes (
      hash text primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null
    );
    create index on recovery_codes (user_id);
  `.execute(db);
}
