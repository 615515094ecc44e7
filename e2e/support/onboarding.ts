import type {Page} from '@playwright/test';
import {pressButton} from './app';

/** The actions that answer each onboarding step: a knee condition, 3 days and 20 minutes. */
const STEP_ACTIONS = [
  async (page: Page) => {
    await page.getByLabel('Your age').fill('68');
  },
  async (page: Page) => {
    await page.getByRole('radio', {name: 'Beginner'}).click();
  },
  async (page: Page) => {
    await page.getByRole('checkbox', {name: 'Knee'}).click();
  },
  async (page: Page) => {
    await pressButton(page, 'Yes, I agree');
    for (const name of ['Monday', 'Wednesday', 'Friday']) {
      await page.getByRole('checkbox', {name}).click();
    }
    await page.getByRole('radio', {name: '20 minutes'}).click();
  },
  async (page: Page) => {
    await page.getByRole('checkbox', {name: 'Better balance'}).click();
  },
];

/** Answers the first `stepCount` steps, and stays on the last of them. */
export async function answerSteps(page: Page, stepCount: number) {
  for (const [index, answerStep] of STEP_ACTIONS.slice(
    0,
    stepCount,
  ).entries()) {
    if (index > 0) {
      await pressButton(page, 'Continue');
    }
    await answerStep(page);
  }
}

/** Answers every step, which leads to "Your first week is ready". */
export async function completeOnboarding(page: Page) {
  await answerSteps(page, STEP_ACTIONS.length);
  await pressButton(page, 'Plan my first week');
}
