import type {CrashReporter} from '../../../src/native/crashReporter/CrashReporter';

export const browserCrashReporter: CrashReporter = {
  setUser() {},
  // eslint-disable-next-line no-console
  reportError: error => console.warn('Crash report:', error),
};
