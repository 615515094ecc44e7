import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import type {KeepAwake} from './KeepAwake';

// Expo holds the default tag itself in debug builds.
const LOCK_TAG = 'player';

export const expoKeepAwake: KeepAwake = {
  activate(): Promise<void> {
    return activateKeepAwakeAsync(LOCK_TAG);
  },

  deactivate(): Promise<void> {
    return deactivateKeepAwake(LOCK_TAG);
  },
};
