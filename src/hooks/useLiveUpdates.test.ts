import {screen, waitFor} from '@testing-library/react-native';
import {apiMock, createErrorBody} from '../../jest/apiMock';
import {createAuthSession, createUser} from '../../jest/factories';
import {FakeSocket} from '../../jest/fakes/FakeSocket';
import {setConnected} from '../../jest/network';
import {renderApp} from '../../jest/renderApp';
import {createTestServices} from '../../jest/services';

test('the socket keeps the path prefix of the API address', async () => {
  const apiUrl = 'https://example.test/api';

  await renderApp({services: {...createTestServices(), apiUrl}});

  expect(FakeSocket.latest).toMatchObject({
    url: 'https://example.test',
    options: {path: '/api/socket.io'},
  });
});

test('a refused socket reconnects with a refreshed token', async () => {
  const user = createUser();
  apiMock
    .onPost('/auth/refresh')
    .reply(200, {...createAuthSession(user), accessToken: 'new-token'});
  await renderApp({user});

  FakeSocket.latest.refuseConnection();

  await waitFor(() => expect(FakeSocket.latest.active).toBe(true));
  expect(await FakeSocket.latest.getAuth()).toEqual({token: 'new-token'});
});

test('a revoked device is signed out when its socket is refused', async () => {
  apiMock.onPost('/auth/refresh').reply(401, createErrorBody('invalid_token'));
  await renderApp();
  await screen.findByRole('tab', {name: 'Home'});

  FakeSocket.latest.refuseConnection();

  await waitFor(() => expect(screen.queryAllByRole('tab').length).toBe(0));
  await waitFor(() => expect(FakeSocket.latest.active).toBe(false));
});

test('the socket is closed while the phone is offline', async () => {
  await renderApp();

  await setConnected(false);

  expect(FakeSocket.latest.active).toBe(false);
});
