import {keychainEntries} from '../../../jest/nativeModules';
import {keychainTokenStorage} from './keychainTokenStorage';

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

beforeEach(() => keychainEntries.clear());

test('an empty keychain loads as null', async () => {
  expect(await keychainTokenStorage.load()).toBeNull();
});

test('saved tokens load again', async () => {
  await keychainTokenStorage.save(TOKENS);

  expect(await keychainTokenStorage.load()).toEqual(TOKENS);
});

test('clear removes the tokens', async () => {
  await keychainTokenStorage.save(TOKENS);

  await keychainTokenStorage.clear();

  expect(await keychainTokenStorage.load()).toBeNull();
});
