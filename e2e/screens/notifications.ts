import type {Page} from '@playwright/test';
import {createMember, seededAccounts} from '../support/accounts';
import {
  expectText,
  navigateTo,
  openApp,
  pressButton,
  setOffline,
} from '../support/app';
import {completeOnboarding} from '../support/onboarding';
import {createQueryScenarios} from './queryScenarios';
import type {ScreenScenarios} from './ScreenScenario';

async function openSettings(page: Page, account = seededAccounts.subscriber) {
  await openApp(page, account);
  await navigateTo(page, 'NotificationSettings');
}

async function openSettingsWithPermission(page: Page) {
  await page.context().grantPermissions(['notifications']);
  await openSettings(page);
  return expectText(page, 'Remind me at');
}

export const notificationScenarios: ScreenScenarios = {
  async prompt(page) {
    await openApp(page, await createMember(page, {profile: null}));
    await completeOnboarding(page);
    await pressButton(page, 'Go to Home');
    await page.getByText('Would a gentle reminder help?').waitFor();
  },
  async 'settings-off'(page) {
    await openSettings(page);
    await expectText(page, 'Email after a quiet week');
  },
  async 'settings-denied'(page) {
    await openSettings(page);
    await page.evaluate(() => {
      Notification.requestPermission = async () => 'denied';
    });
    await pressButton(page, 'Turn on notifications');
    await expectText(page, 'Your phone is blocking them');
  },
  'settings-on': openSettingsWithPermission,
  async 'reminder-time'(page) {
    await openSettingsWithPermission(page);
    await pressButton(page, /^Remind me at/);
    await expectText(page, 'What time suits you?');
  },
  ...createQueryScenarios('settings', {
    open: openSettings,
    path: '/email-preferences',
    isSection: true,
  }),
  async 'settings-offline'(page) {
    await openSettings(page);
    await expectText(page, 'Email after a quiet week');
    await setOffline(page, true);
    await page.getByRole('switch', {name: 'Email after a quiet week'}).click();
    return expectText(page, 'We couldn’t connect');
  },
  async 'coach-settings'(page) {
    await openSettings(page, seededAccounts.coach);
    await expectText(page, 'a number on the Inbox tab');
  },
};
