import {useEffect} from 'react';
import {DevSettings} from 'react-native';
import {TEST_ACCOUNTS} from './testAccounts';
import {useTestSignIn} from './useTestSignIn';

/** Adds the test logins to React Native's developer menu. */
export function DevMenuItems() {
  const signIn = useTestSignIn();
  useEffect(() => {
    for (const {description, email} of TEST_ACCOUNTS) {
      DevSettings.addMenuItem(`Sign in: ${description}`, () => signIn(email));
    }
  }, [signIn]);
  return null;
}
