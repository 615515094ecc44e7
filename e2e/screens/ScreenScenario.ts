import type {Locator, Page} from '@playwright/test';

/**
 * Brings the app to one screen in one state, and resolves when that state is visible.
 * If it returns an element, every variant scrolls that element into view.
 */
export type ScreenScenario = (page: Page) => Promise<Locator | void>;

/** Scenarios by name. The name is the start of the screenshot's file name. */
export type ScreenScenarios = Record<string, ScreenScenario>;
