import type { AccountTables } from '../accounts/tables.ts';
import type { AdminTables } from '../admin/tables.ts';
import type { CatalogueTables } from '../catalogue/tables.ts';
import type { HiatusTables } from '../hiatus/tables.ts';
import type { ListTables } from '../lists/tables.ts';
import type { NotificationTables } from '../notifications/tables.ts';
import type { SearchTables } from '../search/tables.ts';
import type { SessionTables } from '../sessions/tables.ts';
import type { SubscriptionTables } from '../subscriptions/tables.ts';
import type { SyncTables } from '../sync/tables.ts';

export interface Tables
  extends
    SessionTables,
    SyncTables,
    CatalogueTables,
    SearchTables,
    AccountTables,
    SubscriptionTables,
    ListTables,
    HiatusTables,
    NotificationTables,
    AdminTables {}
