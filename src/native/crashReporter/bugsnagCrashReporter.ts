import Bugsnag from '@bugsnag/react-native';
import type {CrashReporter} from './CrashReporter';

/** Attaches to the native Bugsnag client, which exists only in builds that have an API key. */
export function createBugsnagCrashReporter(isEnabled: boolean): CrashReporter {
  const client = isEnabled ? Bugsnag.start() : null;
  return {
    setUser(user) {
      client?.setUser(user?.id);
      client?.addMetadata('user', 'role', user?.role ?? null);
    },
    reportError(error) {
      client?.notify(error);
    },
  };
}
