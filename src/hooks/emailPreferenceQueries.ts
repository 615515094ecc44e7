import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  fetchEmailPreferences,
  saveEmailPreferences,
} from '../api/emailPreferences';

const emailPreferencesKey = ['emailPreferences'];

export function useEmailPreferencesQuery() {
  return useQuery({
    queryKey: emailPreferencesKey,
    queryFn: fetchEmailPreferences,
    meta: {persist: true},
  });
}

export function useSaveEmailPreferences() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveEmailPreferences,
    onSuccess: preferences =>
      queryClient.setQueryData(emailPreferencesKey, preferences),
  });
}
