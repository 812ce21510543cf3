import { randomUUID } from 'node:crypto';
import type { CertificateChain } from './certificate-chain.ts';

export const APP_IDENTITY = { bundleId: 'dev.standin.webtoontracker', appAppleId: 1_234_567_890 };
const SANDBOX_FIELDS = { bundleId: APP_IDENTITY.bundleId, environment: 'Sandbox' };

export interface NotificationContent {
  notificationType: string;
  subtype?: string;
  transaction?: object;
  renewalInfo?: object;
  /** Overrides fields of the notification's `data`. */
  data?: object;
}

export type Signer = ReturnType<typeof createSigner>;

/** Signs sandbox payloads under a root of its own. Given fields override the defaults. */
export function createSigner(getTime: () => number) {
  let chain: Promise<CertificateChain> | undefined;
  let lastSignedDate = 0;

  // Created on first use, because most test stacks sign nothing.
  function loadChain(): Promise<CertificateChain> {
    chain ??= import('./certificate-chain.ts').then((module) => module.createCertificateChain());
    return chain;
  }

  async function signPayload(fields: object): Promise<string> {
    lastSignedDate = Math.max(getTime(), lastSignedDate + 1);
    const payload = { signedDate: lastSignedDate, ...fields };
    return (await loadChain()).signPayload(payload);
  }

  function signTransaction(transaction: object): Promise<string> {
    return signPayload({ ...SANDBOX_FIELDS, type: 'Auto-Renewable Subscription', ...transaction });
  }

  return {
    getRootCertificate: async () => (await loadChain()).rootCertificate,
    signPayload,
    signTransaction,

    async signNotification({ transaction, renewalInfo, data, ...type }: NotificationContent) {
      const signedTransactionInfo = transaction && (await signTransaction(transaction));
      const signedRenewalInfo =
        renewalInfo && (await signPayload({ environment: 'Sandbox', ...renewalInfo }));
      return signPayload({
        ...type,
        notificationUUID: randomUUID(),
        version: '2.0',
        data: { ...SANDBOX_FIELDS, signedTransactionInfo, signedRenewalInfo, ...data },
      });
    },
  };
}
