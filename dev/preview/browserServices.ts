import type {AppServices} from '../../src/native/services';
import {browserCrashReporter} from './adapters/browserCrashReporter';
import {browserTokenStorage} from './adapters/browserTokenStorage';

export const browserServices: AppServices = {
  // Vite proxies this path to the API server.
  apiUrl: `${window.location.origin}/api`,
  crashReporter: browserCrashReporter,
  tokenStorage: browserTokenStorage,
};
