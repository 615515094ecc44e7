import {createContext, useContext} from 'react';
import type {CrashReporter} from './crashReporter/CrashReporter';
import type {TokenStorage} from './tokenStorage/TokenStorage';

/** What an entry point provides: the API's address and the libraries that need a phone. */
export interface AppServices {
  apiUrl: string;
  crashReporter: CrashReporter;
  tokenStorage: TokenStorage;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called below ServicesContext');
  }
  return services;
}
