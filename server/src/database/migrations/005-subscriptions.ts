import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // A subscription outlives its owner, so that deleting an account does not erase a refund.
  await sql`
    create table subscriptions (
      id bigint primary key generated always as identity,
      environment text not null,
      original_transaction_id text not null,
      user_id uuid references users on delete set null,
      will_renew boolean not null default true,
      is_in_billing_retry boolean not null default false,
      grace_period_expires_at timestamptz,
      renewal_signed_at timestamptz not null default 'epoch',
      unique (environment, original_transaction_id)
    );
    create index on subscriptions (user_id);

    create table subscription_transactions (
      subscription_id bigint not null references subscriptions on delete cascade,
      transaction_id text not null,
      billing_period text not null,
      expires_at timestamptz not null,
      is_trial boolean not null,
      is_revoked boolean not null,
      is_upgraded boolean not null,
      signed_at timestamptz not null,
      primary key (subscription_id, transaction_id)
    );
  `.execute(db);
}
