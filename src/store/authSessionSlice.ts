import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../api/auth';

interface AuthSessionState {
  user: User | null;
  /** The user whose data is on this phone. It outlives a forced sign-out. */
  dataOwnerId: string | null;
}

const initialState: AuthSessionState = {user: null, dataOwnerId: null};

export const authSessionSlice = createSlice({
  name: 'authSession',
  initialState,
  reducers: {
    signedIn: (_state, {payload: user}: PayloadAction<User>) => ({
      user,
      dataOwnerId: user.id,
    }),
    userUpdated(state, {payload: changes}: PayloadAction<Partial<User>>) {
      state.user &&= {...state.user, ...changes};
    },
    authSessionEnded(state) {
      state.user = null;
    },
  },
});

export const {signedIn, userUpdated, authSessionEnded} =
  authSessionSlice.actions;

/** Resets every slice except the display preferences. */
export const userDataCleared = createAction('userDataCleared');
