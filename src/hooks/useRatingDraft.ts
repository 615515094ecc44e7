import {focusManager} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {useStore} from 'react-redux';
import {ratingDraftSubmitted} from '../store/ratingDraftSlice';
import type {RootState} from '../store/store';
import {useOutbox} from './useOutbox';

/** Returns a function that moves the rating draft, if there is one, to the outbox. */
export function useSubmitRatingDraft(): () => void {
  const store = useStore<RootState>();
  const sessionLogs = useOutbox('saveSessionLog');
  return useCallback(() => {
    const {ratingDraft} = store.getState();
    if (ratingDraft) {
      sessionLogs.enqueue(ratingDraft);
      store.dispatch(ratingDraftSubmitted());
    }
  }, [sessionLogs, store]);
}

/** Submits the draft when the app leaves the foreground, and at the launch after a crash. */
export function useRatingDraftRecovery(): void {
  const submitDraft = useSubmitRatingDraft();
  useEffect(() => {
    submitDraft();
    return focusManager.subscribe(isFocused => {
      if (!isFocused) {
        submitDraft();
      }
    });
  }, [submitDraft]);
}
