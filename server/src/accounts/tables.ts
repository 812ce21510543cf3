/** Each `hash` is a SHA-256 in hexadecimal. A merge can leave a user several identities or codes. */
export interface AccountTables {
  appleIdentities: {
    /** Of Apple's `sub`. */
    hash: string;
    userId: string;
    encryptedGrant: string;
    /** The latest sign-in. Account events older than it are ignored. */
    authorizedAt: Date;
  };
  /** The credentials that entered their account through an Apple identity. */
  appleCredentials: { identityHash: string; credentialId: string };
  appleNonces: { userId: string; credentialId: string; hash: string; expiresAt: Date };
  recoveryCodes: { hash: string; userId: string; createdAt: Date };
}
