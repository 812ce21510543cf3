import type { RowKind } from '@tracker/core/sync/change-set';
import type { Generated } from 'kysely';

export interface SessionTables {
  users: {
    id: Generated<string>;
    createdAt: Generated<Date>;
    /** The highest `version` among the user's synced rows. */
    syncVersion: Generated<number>;
    rowCounts: Generated<Partial<Record<RowKind, number>>>;
    /** Derived from the user's stored App Store transactions whenever one changes. */
    proExpiresAt: Date | null;
  };
  credentials: {
    id: Generated<string>;
    secretHash: string;
    /** Null once the user has deleted the account; such a secret answers 410. */
    userId: string | null;
    revokedAt: Date | null;
  };
}
