import {createContext, useContext} from 'react';
import type {Profile} from '../api/profile';

/** What decides whether an item is locked or unsuitable for the member. */
export interface ContentAccess {
  hasPremium: boolean;
  conditions: Profile['conditions'];
}

export const ContentAccessContext = createContext<ContentAccess | null>(null);

export function useContentAccess(): ContentAccess {
  const contentAccess = useContext(ContentAccessContext);
  if (!contentAccess) {
    throw new Error(
      'useContentAccess must be called below ContentAccessProvider',
    );
  }
  return contentAccess;
}
