import './nativeModules';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {apiClient} from '../src/api/client';
import {keychainTokenStorage} from '../src/native/tokenStorage/keychainTokenStorage';
import {apiMock} from './apiMock';
import {createUser} from './factories';
import {storeAppState} from './renderApp';

const API_URL = 'https://api.example.test';

let RootComponent;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  // MainActivity.kt and AppDelegate.swift ask for this name.
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Goodstead',
  );
  RootComponent = getComponent();
});

test('the release entry opens Home for a member who is signed in', async () => {
  await storeAppState(createUser(), keychainTokenStorage);

  render(<RootComponent />);

  expect(
    await screen.findByRole('tab', {name: 'Home', selected: true}),
  ).toBeOnTheScreen();
});

test("requests go to the build's API address with the keychain's token", async () => {
  const user = createUser();
  await storeAppState(user, keychainTokenStorage);

  apiMock.onGet('/example').reply(200);
  render(<RootComponent />);
  await screen.findByRole('tab', {name: 'Home'});

  const {config} = await apiClient.get('/example');

  expect(config).toMatchObject({
    baseURL: API_URL,
    headers: {Authorization: `Bearer access-${user.id}`},
  });
});
