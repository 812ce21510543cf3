import type { GeneratedAlways, JSONColumnType } from 'kysely';
import type { FieldChange, ModerationAction } from './log/moderation-log.ts';

export interface AdminTables {
  moderators: { username: string; passwordHash: string };
  moderatorSessions: { tokenHash: string; username: string; expiresAt: Date };
  /** It outlives moderators and readers, so it holds nothing that identifies a reader. */
  moderationLog: {
    id: GeneratedAlways<number>;
    createdAt: Date;
    username: string;
    action: ModerationAction;
    seriesId: number | null;
    detail: string | null;
    changes: JSONColumnType<FieldChange[]>;
  };
}
