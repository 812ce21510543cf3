import { EncryptJWT, errors, jwtDecrypt } from 'jose';

/** What it takes to revoke an authorization once its user is gone. */
type AppleGrant = { identityHash: string; refreshToken: string };

export function createGrantCipher(base64Key: string) {
  const key = Buffer.from(base64Key, 'base64');
  return {
    encryptGrant: (grant: AppleGrant) =>
      new EncryptJWT(grant).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(key),

    /** Resolves to null if `encryptedGrant` was encrypted with another key. */
    async decryptGrant(encryptedGrant: string): Promise<AppleGrant | null> {
      try {
        return (await jwtDecrypt<AppleGrant>(encryptedGrant, key)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
