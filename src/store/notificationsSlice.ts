import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {userUpdated} from './authSessionSlice';

interface NotificationsState {
  /** The permission prompt is due after onboarding. Signing in on a new phone leaves it unasked. */
  promptStatus: 'unasked' | 'due' | 'answered';
  areRemindersEnabled: boolean;
  /** Local time, in minutes after midnight. */
  reminderMinuteOfDay: number;
}

const initialState: NotificationsState = {
  promptStatus: 'unasked',
  areRemindersEnabled: true,
  reminderMinuteOfDay: 9 * 60,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationSettingsChanged: (
      state,
      {payload}: PayloadAction<Partial<NotificationsState>>,
    ) => ({...state, ...payload}),
  },
  extraReducers: builder =>
    builder.addCase(userUpdated, (state, {payload}) => {
      if (payload.hasProfile && state.promptStatus === 'unasked') {
        state.promptStatus = 'due';
      }
    }),
});

export const {notificationSettingsChanged} = notificationsSlice.actions;
