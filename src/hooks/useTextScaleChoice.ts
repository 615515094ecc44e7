import {useTranslation} from 'react-i18next';
import type {Profile} from '../api/profile';
import {textScaleChosen} from '../store/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../store/store';

const TEXT_SCALES: Profile['textScale'][] = ['normal', 'large', 'xl'];

/** The props of a single-choice control that sets the text size. */
export function useTextScaleChoice() {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  return {
    options: TEXT_SCALES.map(value => ({value, label: t(`textSize.${value}`)})),
    value: useAppSelector(state => state.preferences.textScale),
    onChange(textScale: Profile['textScale']): void {
      dispatch(textScaleChosen(textScale));
    },
  };
}
