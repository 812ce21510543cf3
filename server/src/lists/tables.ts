import type { Generated, GeneratedAlways } from 'kysely';
import type { ReportReason } from './reports.ts';

/** List ids are unique within one user only. */
export interface ListKey {
  userId: string;
  listId: string;
}

export interface ListTables {
  /** A list has one share, or several after a merge of two accounts that both shared it. */
  listShares: ListKey & { slug: string; slugHash: GeneratedAlways<string>; createdAt: Date };
  /** Open reports; a moderator's decision deletes them. `userId` is the list's owner. */
  listReports: ListKey & {
    id: Generated<number>;
    reason: ReportReason;
    details: string;
    createdAt: Date;
  };
  listTakedowns: ListKey;
  sharingBans: { userId: string };
}
