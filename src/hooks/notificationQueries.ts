import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '../native/services';
import {notificationSettingsChanged} from '../store/notificationsSlice';
import {useAppDispatch} from '../store/store';

const permissionKey = ['notificationPermission'];

/** Undefined until known. It is read again on return from the phone's settings. */
export function useHasNotificationPermission(): boolean | undefined {
  const {notificationScheduler} = useServices();
  return useQuery({
    queryKey: permissionKey,
    queryFn: () => notificationScheduler.hasPermission(),
    networkMode: 'always',
  }).data;
}

export function useRequestNotificationPermission() {
  const {notificationScheduler} = useServices();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => notificationScheduler.requestPermission(),
    onSuccess: isGranted => queryClient.setQueryData(permissionKey, isGranted),
    onSettled: () =>
      dispatch(notificationSettingsChanged({promptStatus: 'answered'})),
  });
}
