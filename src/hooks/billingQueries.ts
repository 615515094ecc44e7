import {focusManager, queryOptions, useQuery} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {fetchEntitlement} from '../api/billing';
import {useCurrentUser} from './useCurrentUser';

const CACHE_LIFETIME_MS = 72 * 60 * 60 * 1000;

export const entitlementQueryOptions = queryOptions({
  queryKey: ['entitlement'],
  queryFn: fetchEntitlement,
  meta: {persist: true},
});

export function useEntitlementQuery() {
  const {role} = useCurrentUser();
  return useQuery({...entitlementQueryOptions, enabled: role === 'member'});
}

/** Checks the entitlement on mount, however fresh the cache is. True once the server grants it. */
export function useEntitlementCheck(): boolean {
  const {data, isFetchedAfterMount, isSuccess} = useQuery({
    ...entitlementQueryOptions,
    refetchOnMount: 'always',
  });
  return isFetchedAfterMount && isSuccess && data.active;
}

/** Whether premium content is open, going by a successful check in the last 72 hours. */
export function useHasPremium(): boolean {
  const {role} = useCurrentUser();
  const {data: entitlement, dataUpdatedAt} = useEntitlementQuery();
  const isCacheValid = useSyncExternalStore(
    focusManager.subscribe,
    () => Date.now() - dataUpdatedAt < CACHE_LIFETIME_MS,
  );
  return role !== 'member' || (entitlement?.active === true && isCacheValid);
}
