import type {Page} from '@playwright/test';
import {createMember, seededAccounts} from '../support/accounts';
import {
  failRequests,
  navigateTo,
  openApp,
  openTab,
  stallRequests,
} from '../support/app';
import {
  answerSteps,
  clickButton,
  completeOnboarding,
} from '../support/onboarding';
import type {ScreenScenario, ScreenScenarios} from './ScreenScenario';

const EMAIL = 'margaret.ellis@example.com';

async function waitForText(page: Page, text: string) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
}

async function openSignedOut(page: Page, routeName: string, params?: object) {
  await openApp(page);
  await navigateTo(page, routeName, params);
}

async function openOnboarding(page: Page) {
  await openApp(
    page,
    await createMember(page, {displayName: 'Margaret Ellis', profile: null}),
  );
}

async function openAsMember(page: Page, routeName: string, params?: object) {
  await openApp(
    page,
    await createMember(page, {displayName: 'Margaret Ellis'}),
  );
  await navigateTo(page, routeName, params);
}

function createStepScenario(stepCount: number): ScreenScenario {
  return async page => {
    await openOnboarding(page);
    await answerSteps(page, stepCount);
  };
}

function createSettingsScenario(
  routeName: string,
  expectedText: string,
): ScreenScenario {
  return async page => {
    await openAsMember(page, routeName);
    await waitForText(page, expectedText);
  };
}

export const accountScenarios: ScreenScenarios = {
  async welcome(page) {
    await openApp(page);
    await waitForText(page, 'Stronger and steadier');
  },
  async 'sign-in-error'(page) {
    await openSignedOut(page, 'SignIn', {email: 'margaret.ellis@example'});
    await page.getByRole('textbox', {name: 'Password'}).fill('a password');
    await clickButton(page, 'Sign in');
    await waitForText(page, 'looks unfinished');
  },
  async registration(page) {
    await openSignedOut(page, 'Registration');
    await waitForText(page, 'Create my account');
  },
  async 'forgotten-password'(page) {
    await openSignedOut(page, 'ForgottenPassword', {email: EMAIL});
    await waitForText(page, 'Email me a code');
  },
  async 'reset-password'(page) {
    await openSignedOut(page, 'ResetPassword', {email: EMAIL});
    await waitForText(page, 'Check your email');
  },
  'step-age': createStepScenario(1),
  'step-level': createStepScenario(2),
  'step-conditions': createStepScenario(3),
  'step-availability': createStepScenario(4),
  'step-goals': createStepScenario(5),
  async 'step-heart'(page) {
    await createStepScenario(3)(page);
    await page.getByRole('checkbox', {name: 'Heart'}).click();
    await page.getByRole('radio', {name: 'Not yet'}).click();
  },
  async consent(page) {
    await createStepScenario(3)(page);
    await clickButton(page, 'Continue');
    await waitForText(page, 'Yes, I agree');
  },
  async 'first-week'(page) {
    await openOnboarding(page);
    await completeOnboarding(page);
    await waitForText(page, 'Your first week is ready');
  },
  async 'first-week-error'(page) {
    await failRequests(page, '/programme');
    await openOnboarding(page);
    await completeOnboarding(page);
    await waitForText(page, 'We couldn’t load your week');
  },
  settings: createSettingsScenario('Settings', 'Beginner • 3 sessions a week'),
  answers: createSettingsScenario('Answers', 'Mon, Wed, Fri'),
  'edit-name': createSettingsScenario('EditName', 'You sign in as'),
  'change-password': createSettingsScenario('ChangePassword', 'New password'),
  export: createSettingsScenario('ExportData', 'Save or send a copy'),
  help: createSettingsScenario('Help', 'Common questions'),
  'delete-account': createSettingsScenario('DeleteAccount', 'Straight away'),
  async 'answers-loading'(page) {
    await stallRequests(page, '/profile');
    await openAsMember(page, 'Answers');
    await waitForText(page, 'We plan your sessions from these');
  },
  async 'availability-confirmation'(page) {
    await openAsMember(page, 'EditAnswer', {step: 'availability'});
    await page.getByRole('checkbox', {name: 'Tuesday'}).click();
    await page.getByRole('checkbox', {name: 'Saturday'}).click();
    await clickButton(page, 'Save');
    await waitForText(page, 'Move to 5 days a week?');
  },
  async 'sign-out'(page) {
    await openAsMember(page, 'Settings');
    await clickButton(page, 'Sign out');
    await waitForText(page, 'Stay signed in');
  },
  async 'staff-settings'(page) {
    await openApp(page, seededAccounts.coach);
    await openTab(page, 'Account');
    await waitForText(page, 'Text size');
  },
};
