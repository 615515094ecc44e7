import {useEffect} from 'react';
import {getTimeZone} from 'react-native-localize';
import {userUpdated} from '../store/authSessionSlice';
import {preferencesChanged, textScaleSaved} from '../store/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../store/store';
import {useProfileQuery, useProfileUpdateMutation} from './profileQueries';

/** The profile is refetched on reconnect and on foreground, which retries a failed update. */
function useTimeZoneSync(): void {
  const {data: profile, dataUpdatedAt} = useProfileQuery();
  const {mutate: updateProfile} = useProfileUpdateMutation();
  useEffect(() => {
    const timeZone = getTimeZone();
    if (profile && profile.timeZone !== timeZone) {
      updateProfile({timeZone});
    }
  }, [profile, dataUpdatedAt, updateProfile]);
}

/** Sends a text size that was chosen on this phone, and otherwise follows the profile's. */
function useTextScaleSync(): void {
  const dispatch = useAppDispatch();
  const {data: profile, dataUpdatedAt} = useProfileQuery();
  const {mutate: updateProfile} = useProfileUpdateMutation();
  const unsavedTextScale = useAppSelector(({preferences}) =>
    preferences.isTextScaleUnsaved ? preferences.textScale : null,
  );
  const savedTextScale = profile?.textScale;

  useEffect(() => {
    if (unsavedTextScale) {
      updateProfile(
        {textScale: unsavedTextScale},
        {onSuccess: ({textScale}) => dispatch(textScaleSaved(textScale))},
      );
    }
  }, [unsavedTextScale, dataUpdatedAt, updateProfile, dispatch]);

  useEffect(() => {
    if (savedTextScale && !unsavedTextScale) {
      dispatch(preferencesChanged({textScale: savedTextScale}));
    }
  }, [savedTextScale, unsavedTextScale, dispatch]);
}

/** Shows a name that was changed on another phone. */
function useDisplayNameSync(): void {
  const dispatch = useAppDispatch();
  const displayName = useProfileQuery().data?.displayName;
  useEffect(() => {
    if (displayName) {
      dispatch(userUpdated({displayName}));
    }
  }, [displayName, dispatch]);
}

/** Keeps the phone and the member's profile in step. */
export function useProfileSync(): void {
  useTimeZoneSync();
  useTextScaleSync();
  useDisplayNameSync();
}
