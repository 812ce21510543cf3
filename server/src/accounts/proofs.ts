import type { Database } from '../database/connection.ts';

const PROOF_TABLES = { apple: 'appleIdentities', recovery_code: 'recoveryCodes' } as const;

/** An Apple ID or a recovery code that the caller has shown to hold. */
export interface Proof {
  method: keyof typeof PROOF_TABLES;
  hash: string;
}

/** The id of the user whom `proof` signs in. In a transaction, it stays valid until the end. */
export async function findProofOwner(db: Database, proof: Proof): Promise<string | null> {
  const row = await db
    .selectFrom(PROOF_TABLES[proof.method])
    .select('userId')
    .where('hash', '=', proof.hash)
    .forKeyShare()
    .executeTakeFirst();
  return row?.userId ?? null;
}
