import type {Page} from '@playwright/test';

/** Brings the app to one screen in one state, and resolves when that state is visible. */
export type ScreenScenario = (page: Page) => Promise<void>;

/** Scenarios by name. The name is the start of the screenshot's file name. */
export type ScreenScenarios = Record<string, ScreenScenario>;
