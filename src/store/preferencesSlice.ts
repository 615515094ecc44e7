import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Profile} from '../api/profile';
import type {ThemeName} from '../themes/colors';

/** Display settings of this phone. They apply before sign-in and survive sign-out. */
export interface Preferences {
  textScale: Profile['textScale'];
  /** Whether `textScale` was chosen on this phone and has not reached the profile. */
  isTextScaleUnsaved: boolean;
  appearance: 'light' | 'dark' | 'system';
  themeName: ThemeName;
}

const initialState: Preferences = {
  textScale: 'normal',
  isTextScaleUnsaved: false,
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
    textScaleChosen(state, {payload}: PayloadAction<Profile['textScale']>) {
      state.textScale = payload;
      state.isTextScaleUnsaved = true;
    },
    textScaleSaved(state, {payload}: PayloadAction<Profile['textScale']>) {
      state.isTextScaleUnsaved = state.textScale !== payload;
    },
  },
});

export const {preferencesChanged, textScaleChosen, textScaleSaved} =
  preferencesSlice.actions;
