import {type AuthSession, revokeAuthSession} from '../api/auth';
import {getTokenManager} from '../api/client';
import {persistOptions} from '../query/queryClient';
import {authSessionEnded, signedIn, userDataCleared} from './authSessionSlice';
import type {AppThunk} from './store';

function clearUserData(): AppThunk {
  return async (dispatch, _getState, {queryClient, services}) => {
    queryClient.clear();
    await persistOptions.persister.removeClient();
    dispatch(userDataCleared());
    await services.fileStorage.removeAll();
    await services.notificationScheduler.cancelAll();
  };
}

export function startAuthSession({
  accessToken,
  refreshToken,
  user,
}: AuthSession): AppThunk {
  return async (dispatch, getState) => {
    if (getState().authSession.dataOwnerId !== user.id) {
      await dispatch(clearUserData());
    }
    await getTokenManager().replaceTokens({accessToken, refreshToken});
    dispatch(signedIn(user));
  };
}

export function signOut(): AppThunk {
  return async dispatch => {
    const tokenManager = getTokenManager();
    const tokens = await tokenManager.getTokens().catch(() => null);
    dispatch(authSessionEnded());
    try {
      await tokenManager.replaceTokens(null);
    } finally {
      await dispatch(clearUserData());
    }
    if (tokens) {
      // Signing out works offline: a token that is not revoked has been erased, and expires.
      revokeAuthSession(tokens.refreshToken).catch(() => {});
    }
  };
}
