import AsyncStorage from '@react-native-async-storage/async-storage';
import {onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {persistStore} from 'redux-persist';
import {createUser} from '../../../jest/factories';
import {createTestServices} from '../../../jest/services';
import {ApiError} from '../../api/errors';
import {createQueryClient} from '../../query/queryClient';
import {authSessionEnded, signedIn} from '../authSessionSlice';
import {createStore} from '../store';
import {OutboxProcessor} from './OutboxProcessor';
import {outboxEntryAdded} from './outboxSlice';

let store, services, send, stopProcessor;

function enqueue(payload, operation = 'message') {
  store.dispatch(
    outboxEntryAdded({
      id: payload,
      operation,
      payload,
      createdAt: '',
      errorCode: null,
    }),
  );
}

function getSentPayloads() {
  return send.mock.calls.map(([payload]) => payload);
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  services = createTestServices();
  send = jest.fn();
  const context = {services, queryClient: createQueryClient()};
  store = createStore(context);
  const persistor = persistStore(store);
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  store.dispatch(signedIn(createUser()));
  const operations = {
    message: {queue: 'messages', send},
    rating: {queue: 'sessionLogs', send},
  };
  stopProcessor = new OutboxProcessor(
    store,
    persistor,
    operations,
    context,
  ).start();
});

afterEach(() => stopProcessor());

test('persists an entry before sending it', async () => {
  let storedState;
  send.mockImplementation(
    async () => (storedState = await AsyncStorage.getItem('persist:state')),
  );

  enqueue('first');

  await waitFor(() => expect(storedState).toContain('first'));
});

test.each([null, 429, 503])(
  'retries after status %s without reordering',
  async status => {
    send.mockRejectedValueOnce(new ApiError('server_error', status));

    enqueue('first');
    enqueue('second');

    await waitFor(() =>
      expect(getSentPayloads()).toEqual(['first', 'first', 'second']),
    );
  },
);

test('marks a refused entry as failed and sends the next one', async () => {
  send.mockRejectedValueOnce(new ApiError('validation_failed', 422));

  enqueue('first');
  enqueue('second');

  await waitFor(() =>
    expect(store.getState().outbox).toMatchObject([
      {id: 'first', errorCode: 'validation_failed'},
    ]),
  );
});

test('reports a refused entry without its payload', async () => {
  send.mockRejectedValueOnce(new ApiError('validation_failed', 422));

  enqueue('first');

  await waitFor(() =>
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(
      new Error('outbox operation message failed with code validation_failed'),
    ),
  );
});

test('does not delay one queue for another', async () => {
  send.mockReturnValueOnce(new Promise(() => {}));

  enqueue('blocked message');
  enqueue('rating', 'rating');

  await waitFor(() =>
    expect(getSentPayloads()).toEqual(['blocked message', 'rating']),
  );
});

test('sends an entry that was queued offline once, on reconnect', async () => {
  onlineManager.setOnline(false);
  enqueue('first');

  onlineManager.setOnline(true);

  await waitFor(() => expect(store.getState().outbox).toEqual([]));
  expect(getSentPayloads()).toEqual(['first']);
});

test('keeps an entry pending after a forced sign-out', async () => {
  send.mockImplementation(async () => {
    store.dispatch(authSessionEnded());
    throw new ApiError('invalid_token', 401);
  });

  enqueue('first');

  await waitFor(() => expect(store.getState().authSession.user).toBeNull());
  expect(store.getState().outbox).toMatchObject([{errorCode: null}]);
});
