import { PRO_PRODUCT_IDS } from '@tracker/core/api/subscriptions';
import { useId } from 'react';
import useSWR from 'swr';
import { useRuntime, type AppRuntime } from '../../data/hooks/use-runtime.ts';
import { createOffers, type Offer } from './offers.ts';
import { SUBSCRIPTION_REQUEST } from './use-purchases.ts';

type OfferStatus =
  | { state: 'ready'; offers: [Offer, ...Offer[]] }
  | { state: 'loading' }
  | { state: 'no_store' | 'disabled' | 'failed' };

/** Asks the server first, so that nobody pays while it cannot verify a purchase. */
async function fetchOffers({ api, services: { purchaseStore } }: AppRuntime): Promise<OfferStatus> {
  if (!purchaseStore.isAvailable) return { state: 'no_store' };
  const { arePurchasesEnabled } = await api.sendRequest(SUBSCRIPTION_REQUEST);
  if (!arePurchasesEnabled) return { state: 'disabled' };
  const products = await purchaseStore.fetchProducts(Object.values(PRO_PRODUCT_IDS));
  const [firstOffer, ...otherOffers] = createOffers(products);
  return firstOffer
    ? { state: 'ready', offers: [firstOffer, ...otherOffers] }
    : { state: 'failed' };
}

export function useOffers() {
  const runtime = useRuntime();
  // The key is unique to this mount, because a cached offer could promise a trial already used.
  const { data, isValidating, mutate } = useSWR(['offers', useId()], () => fetchOffers(runtime), {
    shouldRetryOnError: false,
  });
  const status: OfferStatus = data ?? (isValidating ? { state: 'loading' } : { state: 'failed' });
  return { status, reloadOffers: () => void mutate() };
}
