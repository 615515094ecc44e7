import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Answers} from '../utils/questionnaire';

interface OnboardingDraft extends Answers {
  healthConsent: boolean;
}

const initialState: OnboardingDraft = {
  age: '',
  conditions: [],
  availableDays: [],
  goals: [],
  healthConsent: false,
};

export const onboardingDraftSlice = createSlice({
  name: 'onboardingDraft',
  initialState,
  reducers: {
    onboardingDraftChanged: (
      draft,
      {payload}: PayloadAction<Partial<OnboardingDraft>>,
    ) => ({...draft, ...payload}),
    onboardingDraftCleared: () => initialState,
  },
});

export const {onboardingDraftChanged, onboardingDraftCleared} =
  onboardingDraftSlice.actions;
