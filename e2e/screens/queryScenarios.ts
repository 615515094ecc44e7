import {
  expectText,
  failRequests,
  setOffline,
  stallRequests,
} from '../support/app';
import type {ScreenScenario, ScreenScenarios} from './ScreenScenario';

interface QueryScreen {
  /** Opens the screen without waiting for its data. */
  open: ScreenScenario;
  /** The API path that the screen reads. A `*` matches one segment. */
  path: string;
  loadingText?: string | RegExp;
  errorText?: string | RegExp;
}

/** Returns `<name>-loading`, `<name>-error` and `<name>-offline-uncached` for a screen that uses `QueryFallback`. */
export function createQueryScenarios(
  name: string,
  {
    open,
    path,
    loadingText = /^Loading/,
    errorText = /^We couldn’t load/,
  }: QueryScreen,
): ScreenScenarios {
  const openLoading: ScreenScenario = async page => {
    await stallRequests(page, path);
    await open(page);
    await expectText(page, loadingText);
  };
  return {
    [`${name}-loading`]: openLoading,
    async [`${name}-error`](page) {
      await failRequests(page, path);
      await open(page);
      await expectText(page, errorText);
    },
    async [`${name}-offline-uncached`](page) {
      await openLoading(page);
      await setOffline(page, true);
      await expectText(page, 'This will load by itself when you reconnect');
    },
  };
}
