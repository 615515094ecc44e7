import {expect, type Page} from '@playwright/test';
import {createMember, seededAccounts} from '../support/accounts';
import {failRequests, navigateTo, openApp, stallRequests} from '../support/app';
import {runTimer} from '../support/fitnessCheck';
import type {ScreenScenarios} from './ScreenScenario';

async function openProgress(page: Page, account = seededAccounts.subscriber) {
  await openApp(page, account);
  await navigateTo(page, 'Progress');
}

async function openCheck(page: Page, ...buttonNames: string[]) {
  await page.clock.install();
  await openProgress(page, await createMember(page));
  for (const name of ['Start the check', ...buttonNames]) {
    await page.getByRole('button', {name}).click();
  }
}

export const progressScenarios: ScreenScenarios = {
  async charts(page) {
    await openProgress(page);
    await expect(page.getByText('Active minutes each week')).toBeVisible();
  },
  async results(page) {
    await openProgress(page);
    await page
      .getByText('30-second chair stand')
      .evaluate(heading => heading.scrollIntoView());
  },
  async 'first-week'(page) {
    await openProgress(page, await createMember(page));
    await expect(page.getByText('Your progress starts here')).toBeVisible();
  },
  async loading(page) {
    await stallRequests(page, '/progress');
    await openProgress(page);
    await expect(page.getByText('Your progress')).toBeVisible();
  },
  async error(page) {
    await failRequests(page, '/progress');
    await openProgress(page);
    await expect(
      page.getByText('We couldn’t load your progress'),
    ).toBeVisible();
  },
  async history(page) {
    await openApp(page, seededAccounts.subscriber);
    await navigateTo(page, 'SessionHistory', {});
    await expect(page.getByText(/^Effort/).first()).toBeVisible();
  },
  'check-safety': page => openCheck(page),
  'check-chair-stand': page => openCheck(page, 'I’m ready'),
  async 'check-timer'(page) {
    await openCheck(page, 'I’m ready');
    await runTimer(page, 4);
    await expect(page.getByText('Stand and sit')).toBeVisible();
  },
  async 'check-count'(page) {
    await openCheck(page, 'I’m ready');
    await runTimer(page, 30);
    await expect(page.getByText('With women')).toBeVisible();
  },
  async 'check-stance'(page) {
    await openCheck(page, 'I’m ready', 'Skip this test');
    await runTimer(page, 10);
    await page.getByRole('button', {name: 'Yes, I held it'}).click();
  },
  'check-summary': page =>
    openCheck(page, 'I’m ready', 'Skip this test', 'doesn’t feel safe'),
};
