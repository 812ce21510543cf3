import type { PushDevice } from '@tracker/core/api/notifications';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Notice } from './notice.ts';

/** `sent`: Expo issued a ticket. `delivered`: its receipt says that Apple or Google took it. */
export type PushMessageState = 'queued' | 'sent' | 'delivered' | 'failed';

export interface NotificationTables {
  /** The view `push_recipients` holds those with an active credential and notifications on. */
  pushDevices: PushDevice & {
    id: GeneratedAlways<number>;
    userId: string;
    credentialId: string;
    registeredAt: Date;
    /** Chapter releases found up to this time were considered for a digest. */
    digestedUntil: Date | null;
  };
  pushMessages: {
    id: GeneratedAlways<number>;
    deviceId: number;
    notice: Notice;
    state: Generated<PushMessageState>;
    createdAt: Date;
    /** When to send a `queued` message, or to read the receipt of a `sent` one. */
    dueAt: Date;
    attemptCount: Generated<number>;
    ticketId: string | null;
    errorCode: string | null;
  };
  /** One row. Its lock admits one sender at a time across processes. */
  pushPacing: { nextSendAt: Date };
  chapterReleases: { seriesId: number; chapter: number; previousChapter: number; foundAt: Date };
  sentReminders: { userId: string; seriesId: number; chapter: number };
}
