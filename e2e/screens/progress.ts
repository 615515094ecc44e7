import {expect, type Page} from '@playwright/test';
import {createMember, seededAccounts} from '../support/accounts';
import {expectText, navigateTo, openApp, setOffline} from '../support/app';
import {runTimer} from '../support/fitnessCheck';
import {createQueryScenarios} from './queryScenarios';
import type {ScreenScenarios} from './ScreenScenario';

async function openProgress(page: Page, account = seededAccounts.subscriber) {
  await openApp(page, account);
  await navigateTo(page, 'Progress');
}

async function openHistory(page: Page) {
  await openApp(page, seededAccounts.subscriber);
  await navigateTo(page, 'SessionHistory', {});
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
  ...createQueryScenarios('charts', {open: openProgress, path: '/progress'}),
  async 'charts-offline'(page) {
    await openProgress(page);
    await expectText(page, 'Active minutes each week');
    await setOffline(page, true);
    await expectText(page, 'This is your saved copy');
  },
  async history(page) {
    await openHistory(page);
    await expectText(page, /^Effort/);
  },
  ...createQueryScenarios('history', {
    open: openHistory,
    path: '/session-logs',
  }),
  async 'history-offline'(page) {
    await openHistory(page);
    await expectText(page, /^Effort/);
    await setOffline(page, true);
    await expectText(page, 'This is your saved copy');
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
