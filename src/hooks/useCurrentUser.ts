import {createContext, useContext} from 'react';
import type {User} from '../api/auth';

// A context rather than a selector: signed-in screens keep their user until they unmount.
export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error(
      'useCurrentUser must be called below a signed-in navigator',
    );
  }
  return user;
}
