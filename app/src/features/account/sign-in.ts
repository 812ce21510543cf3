import { isLibraryEmpty, summarizeLibrary } from '@tracker/core/account/library-summary';
import {
  appleNonceSchema,
  mergeResponseSchema,
  signInResponseSchema,
  type LibraryChoice,
  type LibrarySummary,
} from '@tracker/core/api/account';
import { SECRET_REVOKED } from '@tracker/core/api/session';
import { ApiError } from '../../data/api/errors.ts';
import { sendHttpRequest, type ApiRequest, type HttpDependencies } from '../../data/api/http.ts';
import type { Runtime } from '../../data/runtime.ts';
import type { AppleSignIn } from '../../platform/apple-sign-in.ts';

const SIGN_IN_TIMEOUT_MS = 45_000;
const MERGE_TIMEOUT_MS = 120_000;

type SignInRuntime = Pick<Runtime, 'api' | 'session' | 'sync' | 'library'> & {
  services: HttpDependencies;
};

/** A sign-in that waits for the reader to choose between two libraries. Nothing has changed yet. */
export interface PendingSignIn {
  ticket: string;
  thisLibrary: LibrarySummary;
  thatLibrary: LibrarySummary;
}

export type SignInResult =
  | { outcome: 'cancelled' | 'same_account' | 'signed_in' }
  | { outcome: 'needs_choice'; pending: PendingSignIn };

function isRevoked({ session }: SignInRuntime): boolean {
  return session.statusStore.getState().state === 'revoked';
}

async function sendSignInRequest<Result>(runtime: SignInRuntime, request: ApiRequest<Result>) {
  try {
    return await runtime.api.sendRequest(request);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === SECRET_REVOKED)) throw error;
    const { token } = await runtime.session.openProvisionalSession();
    return sendHttpRequest(runtime.services, request, token);
  }
}

/** Resolves once the server has every local row. A revoked device first moves to a new account. */
export async function uploadLibrary(runtime: SignInRuntime): Promise<void> {
  if (isRevoked(runtime)) await runtime.session.replaceSecret();
  await runtime.sync.syncNow();
}

/** After a failure at any step, call it again with the same arguments. */
export async function completeSignIn(
  runtime: SignInRuntime,
  ticket: string,
  choice: LibraryChoice,
): Promise<void> {
  // The server can keep or discard only the rows that it has.
  await uploadLibrary(runtime);
  await runtime.api.sendRequest({
    method: 'POST',
    path: '/v1/account/merge',
    body: { ticket, choice },
    schema: mergeResponseSchema,
    timeoutMs: MERGE_TIMEOUT_MS,
  });
  await runtime.sync.syncNow();
}

async function submitProof(
  runtime: SignInRuntime,
  path: string,
  body: object,
): Promise<SignInResult> {
  const response = await sendSignInRequest(runtime, {
    method: 'POST',
    path,
    body,
    schema: signInResponseSchema,
    timeoutMs: SIGN_IN_TIMEOUT_MS,
  });
  if (response.outcome === 'same_account') {
    await uploadLibrary(runtime);
    return response;
  }

  // After a reinstall the device looks empty until it has pulled its own account.
  if (!isRevoked(runtime)) await runtime.sync.syncNow();
  const { ticket, library: thatLibrary } = response;
  const thisLibrary = summarizeLibrary(runtime.library.getState());
  if (!isLibraryEmpty(thisLibrary) && !isLibraryEmpty(thatLibrary)) {
    return { outcome: 'needs_choice', pending: { ticket, thisLibrary, thatLibrary } };
  }
  await completeSignIn(runtime, ticket, isLibraryEmpty(thisLibrary) ? 'keep_that' : 'keep_this');
  return { outcome: 'signed_in' };
}

export async function signInWithApple(
  runtime: SignInRuntime,
  { requestCredential }: Pick<AppleSignIn, 'requestCredential'>,
): Promise<SignInResult> {
  const { nonce } = await sendSignInRequest(runtime, {
    method: 'POST',
    path: '/v1/account/apple/nonce',
    schema: appleNonceSchema,
  });
  const credential = await requestCredential(nonce);
  if (!credential) return { outcome: 'cancelled' };
  return submitProof(runtime, '/v1/account/apple', credential);
}

export function signInWithRecoveryCode(runtime: SignInRuntime, code: string) {
  return submitProof(runtime, '/v1/account/recover', { code });
}
