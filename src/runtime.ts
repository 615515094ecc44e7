import {persistStore} from 'redux-persist';
import {configureApiClient} from './api/client';
import type {AppServices} from './native/services';
import {createQueryClient} from './query/queryClient';
import {authSessionEnded} from './store/authSessionSlice';
import {outboxOperations} from './store/outbox/operations';
import {OutboxProcessor} from './store/outbox/OutboxProcessor';
import {createStore} from './store/store';

/** Creates and connects the objects that live as long as the app. */
export function createRuntime(services: AppServices) {
  const queryClient = createQueryClient();
  const context = {queryClient, services};
  const store = createStore(context);
  const persistor = persistStore(store);
  const outboxProcessor = new OutboxProcessor(
    store,
    persistor,
    outboxOperations,
    context,
  );
  configureApiClient(services, () => store.dispatch(authSessionEnded()));
  return {queryClient, store, persistor, outboxProcessor};
}

export type Runtime = ReturnType<typeof createRuntime>;
