import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Unsent text by thread id. */
const initialState: Record<string, string | undefined> = {};

export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState,
  reducers: {
    messageDraftChanged(
      drafts,
      {payload}: PayloadAction<{threadId: string; text: string}>,
    ) {
      if (payload.text) {
        drafts[payload.threadId] = payload.text;
      } else {
        delete drafts[payload.threadId];
      }
    },
  },
});

export const {messageDraftChanged} = messageDraftsSlice.actions;
