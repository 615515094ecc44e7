import {apiMock, createErrorBody} from '../../jest/apiMock';
import {createTestServices} from '../../jest/services';
import {apiClient, configureApiClient, getTokenManager} from './client';

const NEW_TOKENS = {accessToken: 'new-access', refreshToken: 'new-refresh'};
const UNAUTHORISED = [401, createErrorBody('invalid_token')];

let onRefreshRejected;

beforeEach(async () => {
  onRefreshRejected = jest.fn();
  configureApiClient(createTestServices(), onRefreshRejected);
  await getTokenManager().replaceTokens({
    accessToken: 'expired',
    refreshToken: 'refresh',
  });
  apiMock
    .onGet('/profile')
    .reply(({headers}) =>
      headers.Authorization === 'Bearer new-access' ? [200, {}] : UNAUTHORISED,
    );
});

test('repeats a request after refreshing an expired access token', async () => {
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await expect(apiClient.get('/profile')).resolves.toMatchObject({status: 200});
});

test('runs one refresh for concurrent requests', async () => {
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await Promise.all([apiClient.get('/profile'), apiClient.get('/profile')]);

  expect(apiMock.history.post).toHaveLength(1);
});

test('ends the auth session when the server rejects the refresh', async () => {
  apiMock.onPost('/auth/refresh').reply(...UNAUTHORISED);

  await expect(apiClient.get('/profile')).rejects.toMatchObject({status: 401});
  expect(onRefreshRejected).toHaveBeenCalledTimes(1);
});

test('stays signed in when a refresh response is lost', async () => {
  apiMock.onPost('/auth/refresh').timeoutOnce();
  apiMock.onPost('/auth/refresh').replyOnce(200, NEW_TOKENS);

  await expect(apiClient.get('/profile')).rejects.toMatchObject({
    code: 'timeout',
  });
  await expect(apiClient.get('/profile')).resolves.toMatchObject({status: 200});
  expect(onRefreshRejected).not.toHaveBeenCalled();
});

test('discards a response that arrives after the user changed', async () => {
  apiMock.onGet('/programme').reply(async () => {
    await getTokenManager().replaceTokens(NEW_TOKENS);
    return [200, {}];
  });

  await expect(apiClient.get('/programme')).rejects.toMatchObject({
    code: 'cancelled',
  });
});

test('does not refresh the tokens of a user who has signed out', async () => {
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);
  const refresh = getTokenManager().refreshTokens();

  getTokenManager().replaceTokens(null);

  await expect(refresh).rejects.toMatchObject({code: 'cancelled'});
  expect(await getTokenManager().getTokens()).toBeNull();
});

test('reads the keychain again after a failed read', async () => {
  const services = createTestServices();
  await services.tokenStorage.save(NEW_TOKENS);
  jest
    .spyOn(services.tokenStorage, 'load')
    .mockRejectedValueOnce(new Error('locked'));
  configureApiClient(services, onRefreshRejected);
  await expect(apiClient.get('/profile')).rejects.toMatchObject({status: null});

  await expect(apiClient.get('/profile')).resolves.toMatchObject({status: 200});
});
