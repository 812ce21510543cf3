import { hash, randomBytes } from 'node:crypto';
import { generateRecoveryCode, parseRecoveryCode } from '@tracker/core/account/recovery-code';
import {
  INVALID_RECOVERY_CODE,
  recoveryCodeSchema,
  signInResponseSchema,
} from '@tracker/core/api/account';
import type { FeaturePlugin, ServerContext } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import type { Session } from '../sessions/tokens.ts';
import { runAccountTransaction } from './account-transaction.ts';
import type { Proof } from './proofs.ts';
import { createSignInResponse } from './sign-in.ts';

/** A code has 120 random bits, so a fast unsalted hash is sufficient. */
function hashRecoveryCode(code: string): string {
  return hash('sha256', code);
}

async function replaceRecoveryCode(
  { db, journal, services }: Pick<ServerContext, 'db' | 'journal' | 'services'>,
  session: Session,
): Promise<string> {
  const { userId } = session;
  const code = generateRecoveryCode(randomBytes);
  const newCodeHash = hashRecoveryCode(code);
  await runAccountTransaction(db, { session }, async (transaction) => {
    const replacedCodes = await transaction
      .deleteFrom('recoveryCodes')
      .where('userId', '=', userId)
      .returning('hash')
      .execute();
    await transaction
      .insertInto('recoveryCodes')
      .values({ hash: newCodeHash, userId, createdAt: new Date(services.getTime()) })
      .execute();
    await journal.appendWithdrawal({
      feature: 'accounts',
      type: 'recovery_codes_replaced',
      userId,
      replacedCodeHashes: replacedCodes.map((replacedCode) => replacedCode.hash),
      newCodeHash,
    });
  });
  return code;
}

export const recoveryRoutes: FeaturePlugin = async (app, { context }) => {
  app.post(
    '/v1/account/recovery-code',
    {
      config: {
        access: 'reader',
        rateLimits: [{ per: 'user', maxRequests: 10, windowSeconds: 600 }],
      },
      schema: {
        summary: 'Create a recovery code, which replaces any earlier one',
        response: { 200: recoveryCodeSchema },
      },
    },
    async ({ session }) => ({ code: await replaceRecoveryCode(context, session) }),
  );

  app.post(
    '/v1/account/recover',
    {
      config: {
        access: 'reader',
        rateLimits: [
          { per: 'user', maxRequests: 10, windowSeconds: 600 },
          { per: 'address', maxRequests: 30, windowSeconds: 600 },
        ],
      },
      schema: {
        summary: 'Start signing in to the account that has a recovery code',
        body: recoveryCodeSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async ({ session, body }) => {
      const code = parseRecoveryCode(body.code);
      if (!code) throw new HttpError(400, INVALID_RECOVERY_CODE, 'code is malformed');
      const proof: Proof = { method: 'recovery_code', hash: hashRecoveryCode(code) };
      const response = await createSignInResponse(context, session, proof);
      if (!response) throw new HttpError(403, INVALID_RECOVERY_CODE, 'No account has code');
      return response;
    },
  );
};
