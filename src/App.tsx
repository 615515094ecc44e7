import type {PropsWithChildren} from 'react';
import '../global.css';
import {AppProviders} from './AppProviders';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ToastHost} from './components/ToastHost';
import type {AppServices} from './native/services';
import {RootNavigator} from './navigation/RootNavigator';

/** `children` are rendered inside the providers, after the navigator. */
export function App({
  services,
  children,
}: PropsWithChildren<{services: AppServices}>) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary
        onError={error => services.crashReporter.reportError(error)}>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
      {children}
    </AppProviders>
  );
}
