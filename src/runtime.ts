import {persistStore} from 'redux-persist';
import {configureApiClient} from './api/client';
import {i18n} from './i18n/i18n';
import type {AppServices} from './native/services';
import {createQueryClient} from './query/queryClient';
import {authSessionEnded} from './store/authSessionSlice';
import {outboxOperations} from './store/outbox/operations';
import {OutboxProcessor} from './store/outbox/OutboxProcessor';
import {createStore} from './store/store';
import {showToast} from './utils/toast';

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
  configureApiClient(services, () => {
    if (store.getState().authSession.user) {
      store.dispatch(authSessionEnded());
      showToast(i18n.t('auth:signedOut'), 'error');
    }
  });
  return {queryClient, store, persistor, outboxProcessor};
}

export type Runtime = ReturnType<typeof createRuntime>;
