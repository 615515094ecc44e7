import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, signIn} from '../../jest/accountActions';
import {apiMock, createErrorBody} from '../../jest/apiMock';
import {
  createAuthSession,
  createProfile,
  createUser,
} from '../../jest/factories';
import {navigateTo, renderApp} from '../../jest/renderApp';

const ann = createUser();
const partner = createUser({displayName: 'Tom Lee', email: 'tom@example.com'});
const MESSAGE_TEXT = 'My knee is sore today';
const MESSAGES_URL = `/threads/${ann.threadId}/messages`;
const queuedMessage = {
  id: 'entry-1',
  operation: 'sendMessage',
  payload: {id: 'message-1', threadId: ann.threadId, text: MESSAGE_TEXT},
  createdAt: '2027-01-04T09:00:00.000Z',
  errorCode: null,
};

function renderWithQueuedMessage() {
  return renderApp({user: ann, state: {outbox: [queuedMessage]}});
}

async function signOutVoluntarily() {
  apiMock.onPost(MESSAGES_URL).networkError();
  const services = await renderWithQueuedMessage();
  await navigateTo('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out anyway');
  await screen.findByRole('button', {name: 'Create an account'});
  return services;
}

async function signOutByRejectedRefresh() {
  apiMock.onPost(MESSAGES_URL).reply(401, createErrorBody('invalid_token'));
  apiMock.onPost('/auth/refresh').reply(401, createErrorBody('invalid_token'));
  const services = await renderWithQueuedMessage();
  await screen.findByRole('button', {name: 'Create an account'});
  return services;
}

async function signInAs(user) {
  apiMock.reset();
  apiMock.onPost('/auth/login').reply(200, createAuthSession(user));
  apiMock.onPost(MESSAGES_URL).reply(201, queuedMessage.payload);
  await signIn(user.email);
  await screen.findByRole('tab', {name: 'Home'});
}

function getMessageRequests() {
  return apiMock.history.post.filter(({url}) => url === MESSAGES_URL);
}

describe.each([
  ['signing out', signOutVoluntarily],
  ['a forced sign-out', signOutByRejectedRefresh],
])('after %s, a partner on the same phone', (_name, signOutAnn) => {
  beforeEach(async () => {
    apiMock.onGet('/profile').reply(200, createProfile({level: 'active'}));
    await signOutAnn();
    await signInAs(partner);
  });

  test('neither keeps nor sends the queued message', async () => {
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('persist:state')).toContain(
        partner.email,
      ),
    );

    expect(await AsyncStorage.getItem('persist:state')).not.toContain(
      MESSAGE_TEXT,
    );
    expect(getMessageRequests()).toEqual([]);
  });

  test('sees none of the cached answers', async () => {
    await navigateTo('Answers');

    await screen.findByText('We couldn’t load your answers');
    expect(screen.queryByText('Active')).toBeNull();
  });
});

test('after a forced sign-out, the outbox is sent when the same user signs in', async () => {
  await signOutByRejectedRefresh();

  await signInAs(ann);

  await waitFor(() => expect(getMessageRequests()).toHaveLength(1));
});

test('a forced sign-out is explained', async () => {
  await signOutByRejectedRefresh();

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});

test('signing out warns about unsent writes', async () => {
  apiMock.onPost(MESSAGES_URL).networkError();
  await renderWithQueuedMessage();
  await navigateTo('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText('1 item hasn’t been sent')).toBeVisible();
});

test('signing out erases the tokens and revokes the device', async () => {
  const {tokenStorage} = await signOutVoluntarily();

  await waitFor(() =>
    expect(apiMock.history.post.map(({url}) => url)).toContain('/auth/logout'),
  );
  expect(await tokenStorage.load()).toBeNull();
});
