import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { HttpError } from '../http/errors.ts';
import type { StoreEnvironment } from './tables.ts';

export interface VerifierOptions {
  /** DER. */
  rootCertificate: Buffer;
  /** Checks certificate revocation with Apple over OCSP. */
  enableOnlineChecks: boolean;
  bundleId: string;
  appAppleId: number;
}

export interface VerifiedPayloads {
  environment: StoreEnvironment;
  transaction?: JWSTransactionDecodedPayload;
  renewalInfo?: JWSRenewalInfoDecodedPayload;
}

export type AppStoreVerifier = ReturnType<typeof createAppStoreVerifier>;

function hasStatus(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}

/** A VerificationException has an empty message, so its status and cause are put in one. */
function throwHttpError(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  const reason = [VerificationStatus[error.status], error.cause?.message].filter(Boolean);
  const message = `The signed payload failed verification: ${reason.join(': ')}`;
  throw hasStatus(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
    ? new HttpError(503, 'verification_unavailable', message)
    : new HttpError(400, 'verification_failed', message);
}

export function createAppStoreVerifier(options: VerifierOptions) {
  const { rootCertificate, enableOnlineChecks, bundleId, appAppleId } = options;
  const createVerifier = (environment: Environment) =>
    new SignedDataVerifier(
      [rootCertificate],
      enableOnlineChecks,
      environment,
      bundleId,
      appAppleId,
    );
  // Never add Xcode or LocalTesting: the library checks no signature for them.
  const verifiers = {
    production: createVerifier(Environment.PRODUCTION),
    sandbox: createVerifier(Environment.SANDBOX),
  };

  async function decodeTransaction(environment: StoreEnvironment, signedTransaction: string) {
    const transaction = await verifiers[environment].verifyAndDecodeTransaction(signedTransaction);
    return { environment, transaction };
  }

  /** App Review and TestFlight buy in the sandbox, against the production server. */
  async function decodeUpload(signedTransaction: string): Promise<VerifiedPayloads> {
    try {
      return await decodeTransaction('production', signedTransaction);
    } catch (error) {
      if (!hasStatus(error, VerificationStatus.INVALID_ENVIRONMENT)) throw error;
      return decodeTransaction('sandbox', signedTransaction);
    }
  }

  /** The library does not verify the payloads that a notification nests. */
  async function decodeNotification(environment: StoreEnvironment, signedPayload: string) {
    const verifier = verifiers[environment];
    const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
    const payloads: VerifiedPayloads = { environment };
    if (data?.signedTransactionInfo) {
      payloads.transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
    }
    if (data?.signedRenewalInfo) {
      payloads.renewalInfo = await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
    }
    return payloads;
  }

  return {
    verifyTransaction: (signedTransaction: string) =>
      decodeUpload(signedTransaction).catch(throwHttpError),
    verifyNotification: (environment: StoreEnvironment, signedPayload: string) =>
      decodeNotification(environment, signedPayload).catch(throwHttpError),
  };
}
