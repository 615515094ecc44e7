import {createMember, seededAccounts} from '../support/accounts';
import {navigateTo, openApp} from '../support/app';
import {clickButton, completeOnboarding} from '../support/onboarding';
import type {ScreenScenarios} from './ScreenScenario';

export const notificationScenarios: ScreenScenarios = {
  async prompt(page) {
    await openApp(page, await createMember(page, {profile: null}));
    await completeOnboarding(page);
    await clickButton(page, 'Go to Home');
    await page.getByText('Would a gentle reminder help?').waitFor();
  },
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
