import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  fetchProfile,
  type Profile,
  saveProfile,
  updateProfile,
} from '../api/profile';
import {programmeKeys} from '../query/programmeCache';
import {useCurrentUser} from './useCurrentUser';

export const profileKeys = {all: ['profile']} as const;

// Mutations of one scope run in order, so the last response holds the newest profile.
const PROFILE_SCOPE = {id: 'profile'};

export function useProfileQuery() {
  const {hasProfile} = useCurrentUser();
  return useQuery({
    queryKey: profileKeys.all,
    queryFn: fetchProfile,
    enabled: hasProfile,
    meta: {persist: true},
  });
}

async function cacheSavedProfile(
  queryClient: QueryClient,
  profile: Profile,
): Promise<void> {
  // A read that began before the write would replace its result with older answers.
  await queryClient.cancelQueries({queryKey: profileKeys.all});
  queryClient.setQueryData(profileKeys.all, profile);
}

/** Saves every answer, at the end of onboarding. */
export function useProfileSaveMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveProfile,
    onSuccess: async profile => {
      await cacheSavedProfile(queryClient, profile);
      // Removed rather than invalidated, so that a week planned for earlier answers never shows.
      queryClient.removeQueries({queryKey: programmeKeys.all});
    },
  });
}

/** Saves only the given fields, which leaves answers that changed on the server as they are. */
export function useProfileUpdateMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    scope: PROFILE_SCOPE,
    onSuccess: async profile => {
      await cacheSavedProfile(queryClient, profile);
      queryClient.invalidateQueries({queryKey: programmeKeys.all});
    },
  });
}
