import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** A tool on this phone. It repeats the item's details, because the item can leave the catalogue. */
export interface Download {
  contentId: string;
  title: string;
  pageCount: number | null;
  /** Relative to the root of `FileStorage`. */
  localPath: string;
  /** Missing from a download that an earlier version of the app stored. */
  mediaVersion?: string;
  downloadedAt: string;
}

const initialState: Partial<Record<string, Download>> = {};

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadAdded(state, {payload: download}: PayloadAction<Download>) {
      state[download.contentId] = download;
    },
    downloadRemoved(state, {payload: contentId}: PayloadAction<string>) {
      delete state[contentId];
    },
  },
});

export const {downloadAdded, downloadRemoved} = downloadsSlice.actions;
