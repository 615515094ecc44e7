import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {App} from '../src/App';
import {navigationRef} from '../src/navigation/navigators';
import {createAuthSession, createUser} from './factories';
import {createTestServices} from './services';
import './apiMock';
import './network';

// The whole app also updates from timers and promises, which no act() call can enclose.
// These tests wait for the visible result instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Renders the whole app on what is in storage. Call it after `screen.unmount()` for a restart. */
export async function startApp(services) {
  render(
    <App services={services}>
      <View testID="app-ready" />
    </App>,
  );
  await screen.findByTestId('app-ready');
  return services;
}

/** Writes what an earlier launch by `user` would have left in storage. */
export async function storeAppState(user, tokenStorage, state = {}) {
  const slices = {authSession: {user, dataOwnerId: user?.id ?? null}, ...state};
  const entries = Object.entries(slices).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  await AsyncStorage.setItem(
    'persist:state',
    JSON.stringify(Object.fromEntries(entries)),
  );
  if (user) {
    const {accessToken, refreshToken} = createAuthSession(user);
    await tokenStorage.save({accessToken, refreshToken});
  }
}

/**
 * Renders the whole app with `user` signed in, or signed out if it is null, and returns its services.
 * `state` holds the persisted state of other Redux slices.
 */
export async function renderApp({
  user = createUser(),
  state = {},
  services = createTestServices(),
} = {}) {
  await storeAppState(user, services.tokenStorage, state);
  return startApp(services);
}

export async function navigateTo(routeName, params?) {
  await act(async () => navigationRef.navigate(routeName, params));
}
