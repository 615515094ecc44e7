import {createMember, seededAccounts} from '../support/accounts';
import {navigateTo, openApp, pressButton} from '../support/app';
import {completeOnboarding} from '../support/onboarding';
import type {ScreenScenarios} from './ScreenScenario';

export const notificationScenarios: ScreenScenarios = {
  async prompt(page) {
    await openApp(page, await createMember(page, {profile: null}));
    await completeOnboarding(page);
    await pressButton(page, 'Go to Home');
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
