/** The catalogue as it was when the app was released. */
export interface CatalogueSnapshot {
  /** Resolves to the bytes that `createSnapshotArchive` produced. */
  readArchive: () => Promise<Uint8Array>;
}
