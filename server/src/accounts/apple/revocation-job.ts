import { fromKysely } from 'pg-boss';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { findProofOwner } from '../proofs.ts';
import type { AppleClient } from './client.ts';

export const REVOCATION_QUEUE = 'apple-revocation';
const POLLING_INTERVAL_SECONDS = 30;
/** About a week of attempts. */
const RETRY_OPTIONS = { retryLimit: 36, retryDelay: 60, retryBackoff: true, retryDelayMax: 21_600 };

/** The job outlives its user, so it holds ciphertext only. */
interface RevocationJob {
  encryptedGrant: string;
}

type RevocationContext = Pick<ServerContext, 'db' | 'jobs' | 'services' | 'log'>;

async function revokeGrant(
  { db, services }: RevocationContext,
  apple: AppleClient,
  { encryptedGrant }: RevocationJob,
): Promise<void> {
  const grant = await apple.decryptGrant(encryptedGrant);
  if (!grant) throw new Error('APPLE_SIGN_IN_ENCRYPTION_KEY does not decrypt the grant');
  // Apple revokes the whole authorization, which would also end a link made since the deletion.
  const isLinkedAgain = await findProofOwner(db, { method: 'apple', hash: grant.identityHash });
  if (isLinkedAgain) return;
  await apple.revokeRefreshToken(grant.refreshToken, new Date(services.getTime()));
}

export type RevocationQueue = ReturnType<typeof createRevocationQueue>;

export function createRevocationQueue(context: RevocationContext) {
  const { jobs, log } = context;
  const apple = context.services.appleSignIn;
  let workerId: string | undefined;

  return {
    async startWorker(): Promise<void> {
      if (!apple) return;
      await jobs.createQueue(REVOCATION_QUEUE, RETRY_OPTIONS);
      const options = { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS };
      workerId = await jobs.work<RevocationJob>(REVOCATION_QUEUE, options, async (batch) => {
        for (const { id, data } of batch) {
          await revokeGrant(context, apple, data).catch((err: unknown) => {
            log.warn({ err }, 'Revoking an Apple token failed');
            throw err;
          });
          // pg-boss would otherwise keep the completed job, with its payload, for days.
          await jobs.deleteJob(REVOCATION_QUEUE, id);
        }
      });
    },

    /** Resolves to false, and enqueues nothing, if this server cannot use `encryptedGrant`. */
    async enqueueRevocation(transaction: Database, encryptedGrant: string): Promise<boolean> {
      if (!(await apple?.decryptGrant(encryptedGrant))) return false;
      const job: RevocationJob = { encryptedGrant };
      await jobs.send(REVOCATION_QUEUE, job, { db: fromKysely(transaction.withoutPlugins()) });
      return true;
    },

    /** Skips the polling interval. Call it once the transaction has committed. */
    notifyWorker(): void {
      if (workerId) jobs.notifyWorker(workerId);
    },
  };
}
