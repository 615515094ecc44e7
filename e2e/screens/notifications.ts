import {seededAccounts} from '../support/accounts';
import {navigateTo, openApp} from '../support/app';
import type {ScreenScenarios} from './ScreenScenario';

export const notificationScenarios: ScreenScenarios = {
  async 'settings-off'(page) {
    await openApp(page, seededAccounts.subscriber);
    await navigateTo(page, 'NotificationSettings');
    await page.getByText('Email after a quiet week').waitFor();
  },
  async 'settings-on'(page) {
    await page.context().grantPermissions(['notifications']);
    await openApp(page, seededAccounts.subscriber);
    await navigateTo(page, 'NotificationSettings');
    await page.getByText('Remind me at').waitFor();
  },
};
