// SCAFFOLD
export interface NotificationTables {}
