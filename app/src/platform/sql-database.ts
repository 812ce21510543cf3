export type SqlValue = string | number | null;

/** The subset of expo-sqlite's asynchronous API that the app uses. */
export interface SqlDatabase {
  execAsync: (source: string) => Promise<void>;
  runAsync: (source: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(source: string, parameters: SqlValue[]) => Promise<Row[]>;
}

/** Another browser tab has the databases open. */
export class DatabaseLockedError extends Error {}
