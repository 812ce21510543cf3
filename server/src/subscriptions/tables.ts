// SCAFFOLD
export interface SubscriptionTables {}
