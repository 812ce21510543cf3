// SCAFFOLD
export interface PurchaseStore {}
