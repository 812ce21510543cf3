import type { PurchaseStore } from './purchase-store.ts';

// SCAFFOLD
export const expoPurchaseStore: PurchaseStore = {};
