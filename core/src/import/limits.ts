export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 20 * MEGABYTE,
  unpackedBytes: 100 * MEGABYTE,
  rows: 20_000,
  /** Of a table or of notes, blank lines included. */
  lines: 200_000,
  /** Above the size of an account that has reached every limit in `ACCOUNT_ROW_LIMITS`. */
  backupBytes: 500 * MEGABYTE,
} as const;
