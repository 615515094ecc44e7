import {useCallback} from 'react';
import {createAuthSession} from '../src/api/auth';
import {signOut, startAuthSession} from '../src/store/authSessionThunks';
import {useAppDispatch} from '../src/store/store';
import {TEST_PASSWORD} from './testAccounts';

/** Returns a function that replaces the current user with the test login `email`. */
export function useTestSignIn(): (email: string) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(
    async email => {
      await dispatch(signOut());
      await dispatch(
        startAuthSession(
          await createAuthSession({email, password: TEST_PASSWORD}),
        ),
      );
    },
    [dispatch],
  );
}
