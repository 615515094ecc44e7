import {useIsRestoring} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {type PropsWithChildren, useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {i18n} from './i18n/i18n';
import {type AppServices, ServicesContext} from './native/services';
import {restoreCatalogue} from './query/catalogueStorage';
import {subscribeToDeviceState} from './query/deviceState';
import {persistOptions} from './query/queryClient';
import {createRuntime, type Runtime} from './runtime';
import {ThemeScope} from './themes/ThemeScope';

/** Holds back screens and the outbox until the cache is restored, so that both build on it. */
function RestoredCacheGate({
  runtime,
  children,
}: PropsWithChildren<{runtime: Runtime}>) {
  const isRestoring = useIsRestoring();
  useEffect(
    () => (isRestoring ? undefined : runtime.outboxProcessor.start()),
    [isRestoring, runtime],
  );
  return isRestoring ? null : children;
}

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{services: AppServices}>) {
  const [runtime] = useState(() => createRuntime(services));
  const {queryClient, store, persistor} = runtime;
  useEffect(subscribeToDeviceState, []);

  async function completeRestore(): Promise<void> {
    await restoreCatalogue(queryClient, services.fileStorage);
    // Not awaited: screens open from the cache while it is refreshed.
    queryClient.invalidateQueries();
  }

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <Provider store={store}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            onSuccess={completeRestore}>
            <SafeAreaProvider>
              <PersistGate persistor={persistor}>
                <ThemeScope>
                  <RestoredCacheGate runtime={runtime}>
                    {children}
                  </RestoredCacheGate>
                </ThemeScope>
              </PersistGate>
            </SafeAreaProvider>
          </PersistQueryClientProvider>
        </Provider>
      </I18nextProvider>
    </ServicesContext>
  );
}
