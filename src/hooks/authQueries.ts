import {useMutation} from '@tanstack/react-query';
import {
  type AuthSession,
  createAuthSession,
  registerMember,
  requestResetCode,
  resetPassword,
} from '../api/auth';
import {startAuthSession} from '../store/authSessionThunks';
import {useAppDispatch} from '../store/store';

function useAuthSessionMutation<Input>(
  mutationFn: (input: Input) => Promise<AuthSession>,
) {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn,
    onSuccess: authSession => dispatch(startAuthSession(authSession)),
  });
}

export function useSignInMutation() {
  return useAuthSessionMutation(createAuthSession);
}

export function useRegistrationMutation() {
  return useAuthSessionMutation(registerMember);
}

export function usePasswordResetMutation() {
  return useAuthSessionMutation(resetPassword);
}

export function useResetCodeMutation() {
  return useMutation({mutationFn: requestResetCode});
}
