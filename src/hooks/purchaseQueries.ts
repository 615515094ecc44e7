import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {
  type Entitlement,
  fetchEntitlement,
  syncEntitlement,
} from '../api/billing';
import {hasErrorCode} from '../api/errors';
import type {Purchase, Purchases} from '../native/purchases/Purchases';
import {useServices} from '../native/services';
import {programmeKeys} from '../query/programmeCache';
import {entitlementQueryOptions, useEntitlementCheck} from './billingQueries';

const purchaseKeys = {
  plans: ['purchases', 'plans'],
  sync: ['purchases', 'sync'],
} as const;

export function usePlansQuery() {
  const {purchases} = useServices();
  return useQuery({
    queryKey: purchaseKeys.plans,
    queryFn: () => purchases.getPlans(),
    // Prices depend on the store account, which can change between visits.
    gcTime: 0,
  });
}

/** Resolves to the entitlement once the server has recorded `purchase`, even as expired or refunded. */
async function recordPurchase({
  store,
  receipt,
}: Purchase): Promise<Entitlement> {
  try {
    return await syncEntitlement({store, receipt});
  } catch (error) {
    if (hasErrorCode(error, 'purchase_inactive')) {
      return fetchEntitlement();
    }
    throw error;
  }
}

/** Returns a function that has the server record a purchase, and only then finishes it. */
export function useConfirmPurchase() {
  const {purchases} = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (purchase: Purchase): Promise<Entitlement> => {
      const {queryKey} = entitlementQueryOptions;
      const entitlement = await recordPurchase(purchase);
      // A check that started before the purchase was recorded would overwrite the result.
      await queryClient.cancelQueries({queryKey});
      if (queryClient.getQueryData(queryKey)?.active !== entitlement.active) {
        queryClient.invalidateQueries({queryKey: programmeKeys.all});
      }
      queryClient.setQueryData(queryKey, entitlement);
      // After a failure the purchase stays unfinished, so the next sync finishes it.
      purchases.finishPurchase(purchase).catch(() => {});
      return entitlement;
    },
    [purchases, queryClient],
  );
}

/** Resolves to the entitlement, which can be active through another phone's store. */
export function useRestoreMutation() {
  const {purchases} = useServices();
  const queryClient = useQueryClient();
  const confirmPurchase = useConfirmPurchase();
  return useMutation({
    async mutationFn(): Promise<Entitlement> {
      const purchase = await purchases.restore();
      return purchase
        ? confirmPurchase(purchase)
        : queryClient.fetchQuery({
            ...entitlementQueryOptions,
            staleTime: 0,
            networkMode: 'always',
          });
    },
  });
}

/** The unfinished purchases, then the current subscription, each once. */
async function listPurchases(purchases: Purchases): Promise<Purchase[]> {
  const current = await purchases.getEntitlement();
  const others = (await purchases.getUnfinishedPurchases()).filter(
    ({transactionId}) => transactionId !== current?.transactionId,
  );
  return current ? [...others, current] : others;
}

/** Checks the entitlement and syncs the store's purchases on launch, foreground and reconnect. */
export function usePurchaseSync(): void {
  const {purchases} = useServices();
  const confirmPurchase = useConfirmPurchase();
  // A failure needs no message: the store reports the purchase again at the next sync.
  const syncPurchase = useCallback(
    (purchase: Purchase) => confirmPurchase(purchase).catch(() => {}),
    [confirmPurchase],
  );

  useEntitlementCheck();
  useQuery({
    queryKey: purchaseKeys.sync,
    queryFn: async () => {
      for (const purchase of await listPurchases(purchases)) {
        await syncPurchase(purchase);
      }
      return null;
    },
    gcTime: 0,
  });
  useEffect(
    () => purchases.addPurchaseListener(syncPurchase),
    [purchases, syncPurchase],
  );
}
