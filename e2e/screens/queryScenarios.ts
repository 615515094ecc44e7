import type {Page} from '@playwright/test';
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
  /** Scrolls to the state, for one section of a screen that has other content. */
  isSection?: boolean;
}

/** Returns `<name>-loading`, `<name>-error` and `<name>-offline-uncached` for a screen that uses `QueryFallback`. */
export function createQueryScenarios(
  name: string,
  {
    open,
    path,
    loadingText = /^Loading/,
    errorText = /^We couldn’t load/,
    isSection = false,
  }: QueryScreen,
): ScreenScenarios {
  async function expectState(page: Page, text: string | RegExp) {
    const element = await expectText(page, text);
    return isSection ? element : undefined;
  }
  const openLoading: ScreenScenario = async page => {
    await stallRequests(page, path);
    await open(page);
    return expectState(page, loadingText);
  };
  return {
    [`${name}-loading`]: openLoading,
    async [`${name}-error`](page) {
      await failRequests(page, path);
      await open(page);
      return expectState(page, errorText);
    },
    async [`${name}-offline-uncached`](page) {
      await openLoading(page);
      await setOffline(page, true);
      return expectState(page, 'This will load by itself when you reconnect');
    },
  };
}
