import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {QueryClient} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {
  createMigrate,
  type MigrationManifest,
  PERSIST,
  persistReducer,
} from 'redux-persist';
import type {AppServices} from '../native/services';
import {authSessionSlice, userDataCleared} from './authSessionSlice';
import {downloadsSlice} from './downloadsSlice';
import {onboardingDraftSlice} from './onboardingDraftSlice';
import {messageDraftsSlice} from './messageDraftsSlice';
import {notificationsSlice} from './notificationsSlice';
import {outboxSlice} from './outbox/outboxSlice';
import {preferencesSlice} from './preferencesSlice';
import {programmeSlice} from './programmeSlice';
import {ratingDraftSlice} from './ratingDraftSlice';

/** Increase this, and add a migration under the new number, when a slice changes shape. */
const STATE_VERSION = 1;
const migrations: MigrationManifest = {};

const sliceReducer = combineSlices(
  authSessionSlice,
  downloadsSlice,
  onboardingDraftSlice,
  messageDraftsSlice,
  notificationsSlice,
  outboxSlice,
  preferencesSlice,
  programmeSlice,
  ratingDraftSlice,
);

export type RootState = ReturnType<typeof sliceReducer>;

export interface ThunkContext {
  queryClient: QueryClient;
  services: AppServices;
}

function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return sliceReducer(
    userDataCleared.match(action) ? {preferences: state?.preferences} : state,
    action,
  );
}

export function createStore(context: ThunkContext) {
  const persistConfig = {
    key: 'state',
    storage: AsyncStorage,
    version: STATE_VERSION,
    migrate: createMigrate(migrations),
    // By default, a read slower than 5 seconds is replaced by the initial state and overwritten.
    timeout: 0,
    writeFailHandler: (error: Error) =>
      context.services.crashReporter.reportError(error),
  };
  return configureStore({
    reducer: persistReducer(persistConfig, reduceRootState),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        serializableCheck: {
          ignoredActions: [PERSIST, 'persist/FLUSH'],
          warnAfter: Infinity,
        },
        immutableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
