import type { PurchaseStore } from '@tracker/app/src/platform/purchase-store.ts';

// SCAFFOLD
export function createStandInPurchaseStore(_standInUrl: string): PurchaseStore {
  return {};
}
