export interface SecretStore {
  /** Resolves to null only if no secret is stored; a failed read rejects. */
  readSecret: () => Promise<string | null>;
  writeSecret: (secret: string) => Promise<void>;
}
