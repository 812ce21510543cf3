import {
  accountStatusSchema,
  deletionResponseSchema,
  recoveryCodeSchema,
  type DeletionResponse,
} from '@tracker/core/api/account';
import { ACCOUNT_DELETED } from '@tracker/core/api/session';
import { ApiError } from '../../data/api/errors.ts';
import type { Runtime } from '../../data/runtime.ts';

const DELETION_TIMEOUT_MS = 60_000;

export const ACCOUNT_STATUS_REQUEST = { path: '/v1/account', schema: accountStatusSchema };

export async function createRecoveryCode({ api, sync }: Pick<Runtime, 'api' | 'sync'>) {
  // The code opens the server's copy, so that copy must be complete before the reader relies on it.
  await sync.syncNow();
  const { code } = await api.sendRequest({
    method: 'POST',
    path: '/v1/account/recovery-code',
    schema: recoveryCodeSchema,
  });
  return code;
}

/** Wipes the device only once the server has deleted the account. */
export function deleteAccount({
  api,
  session,
  sync,
}: Pick<Runtime, 'api' | 'session' | 'sync'>): Promise<DeletionResponse> {
  return sync.runWithoutSync(async () => {
    const response = await api
      .sendRequest({
        method: 'DELETE',
        path: '/v1/account',
        schema: deletionResponseSchema,
        timeoutMs: DELETION_TIMEOUT_MS,
      })
      .catch((error: unknown) => {
        // ACCOUNT_DELETED means that an earlier attempt succeeded.
        if (!(error instanceof ApiError && error.code === ACCOUNT_DELETED)) throw error;
        return { needsManualAppleRevocation: false };
      });
    await session.wipeDevice();
    return response;
  });
}
