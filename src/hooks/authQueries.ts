import {useMutation} from '@tanstack/react-query';
import {createAuthSession} from '../api/auth';
import {startAuthSession} from '../store/authSessionThunks';
import {useAppDispatch} from '../store/store';

export function useSignInMutation() {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: createAuthSession,
    onSuccess: authSession => dispatch(startAuthSession(authSession)),
  });
}
