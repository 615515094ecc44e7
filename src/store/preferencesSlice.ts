import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Profile} from '../api/profile';
import type {ThemeName} from '../themes/colors';

/** Display settings of this phone. They apply before sign-in and survive sign-out. */
export interface Preferences {
  textScale: Profile['textScale'];
  appearance: 'light' | 'dark' | 'system';
  themeName: ThemeName;
}

const initialState: Preferences = {
  textScale: 'normal',
  appearance: 'system',
  themeName: 'blue',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
