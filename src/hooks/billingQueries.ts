import {useQuery} from '@tanstack/react-query';
import {fetchEntitlement} from '../api/billing';
import {useCurrentUser} from './useCurrentUser';

export const entitlementKeys = {all: ['entitlement']} as const;

export function useEntitlementQuery() {
  const {role} = useCurrentUser();
  return useQuery({
    queryKey: entitlementKeys.all,
    queryFn: fetchEntitlement,
    enabled: role === 'member',
    meta: {persist: true},
  });
}

/** Whether premium content is open to the current user. The server has the last word. */
export function useHasPremium(): boolean {
  const {role} = useCurrentUser();
  const {data: entitlement} = useEntitlementQuery();
  return role !== 'member' || entitlement?.active === true;
}
