import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SessionLogInput} from '../api/sessionLogs';

/** The log with the answers of the open rating screen, until it moves to the outbox. */
export const ratingDraftSlice = createSlice({
  name: 'ratingDraft',
  initialState: null as SessionLogInput | null,
  reducers: {
    ratingDraftChanged: (_draft, {payload}: PayloadAction<SessionLogInput>) =>
      payload,
    ratingDraftSubmitted: () => null,
  },
});

export const {ratingDraftChanged, ratingDraftSubmitted} =
  ratingDraftSlice.actions;
