import {expect, type Page} from '@playwright/test';

/** Starts the open test's timer and runs it out. The page's clock must be installed. */
export async function runTimer(page: Page, durationSec: number) {
  await page.getByRole('button', {name: 'Start the timer'}).click();
  await expect(page.getByRole('timer')).toBeVisible();
  const leadInSec = 5;
  await page.clock.fastForward((leadInSec + durationSec) * 1000);
}
