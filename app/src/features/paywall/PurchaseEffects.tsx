import { useEffect } from 'react';
import { usePreference } from '../../data/hooks/use-preference.ts';
import { useRuntime, type AppRuntime } from '../../data/hooks/use-runtime.ts';
import { createPurchaseManager, PENDING_PURCHASE } from './purchases.ts';

const VERIFICATION_RETRY_INTERVAL_MS = 30_000;

function requestReconciliation(runtime: AppRuntime): void {
  createPurchaseManager(runtime)
    .reconcilePurchases()
    .catch(() => {
      // The store keeps its transactions, so the next trigger tries again.
    });
}

/** Delivers the store's transactions to the server for as long as the app runs. */
export function PurchaseEffects() {
  const runtime = useRuntime();
  const [pendingPurchase] = usePreference(PENDING_PURCHASE);
  const isAwaitingVerification = pendingPurchase?.awaiting === 'verification';

  useEffect(() => {
    const { purchaseStore, subscribeToForeground, subscribeToReconnect } = runtime.services;
    if (!purchaseStore.isAvailable) return;
    const { submitDeliveredTransaction } = createPurchaseManager(runtime);
    const unsubscribers = [
      purchaseStore.subscribeToTransactions(
        (transaction) => void submitDeliveredTransaction(transaction),
      ),
      subscribeToForeground(() => requestReconciliation(runtime)),
      subscribeToReconnect(() => requestReconciliation(runtime)),
    ];
    requestReconciliation(runtime);
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [runtime]);

  useEffect(() => {
    if (!isAwaitingVerification) return;
    const timer = setInterval(() => requestReconciliation(runtime), VERIFICATION_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runtime, isAwaitingVerification]);

  return null;
}
