import {useQuery} from '@tanstack/react-query';
import {fetchProfile} from '../api/profile';
import {useCurrentUser} from './useCurrentUser';

export const profileKeys = {all: ['profile']} as const;

export function useProfileQuery() {
  const {hasProfile} = useCurrentUser();
  return useQuery({
    queryKey: profileKeys.all,
    queryFn: fetchProfile,
    enabled: hasProfile,
    meta: {persist: true},
  });
}
