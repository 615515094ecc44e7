import type {Page} from '@playwright/test';
import {createMember, seededAccounts} from '../support/accounts';
import {
  expectText,
  failRequests,
  navigateTo,
  openApp,
  openTab,
  pressButton,
  stallRequests,
} from '../support/app';
import {answerSteps, completeOnboarding} from '../support/onboarding';
import type {ScreenScenario, ScreenScenarios} from './ScreenScenario';

const EMAIL = 'margaret.ellis@example.com';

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
    await expectText(page, expectedText);
  };
}

export const accountScenarios: ScreenScenarios = {
  async welcome(page) {
    await openApp(page);
    await expectText(page, 'Stronger and steadier');
  },
  async 'sign-in-error'(page) {
    await openSignedOut(page, 'SignIn', {email: 'margaret.ellis@example'});
    await page.getByRole('textbox', {name: 'Password'}).fill('a password');
    await pressButton(page, 'Sign in');
    await expectText(page, 'looks unfinished');
  },
  async registration(page) {
    await openSignedOut(page, 'Registration');
    await expectText(page, 'Create my account');
  },
  async 'registration-rate-limit'(page) {
    await page.route('**/api/auth/register', route =>
      route.fulfill({status: 429, json: {code: 'too_many_requests'}}),
    );
    await openSignedOut(page, 'Registration');
    await page.getByRole('textbox', {name: 'Your name'}).fill('Margaret Ellis');
    await page.getByRole('textbox', {name: 'Email address'}).fill(EMAIL);
    await page.getByRole('textbox', {name: 'Password'}).fill('a password');
    await page.getByRole('checkbox', {name: 'I agree'}).click();
    await pressButton(page, 'Create my account');
    await expectText(page, 'Lots of people have just joined');
  },
  async 'forgotten-password'(page) {
    await openSignedOut(page, 'ForgottenPassword', {email: EMAIL});
    await expectText(page, 'Email me a code');
  },
  async 'reset-password'(page) {
    await openSignedOut(page, 'ResetPassword', {email: EMAIL});
    await expectText(page, 'Check your email');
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
    await pressButton(page, 'Continue');
    await expectText(page, 'Yes, I agree');
  },
  async 'first-week'(page) {
    await openOnboarding(page);
    await completeOnboarding(page);
    await expectText(page, 'Your first week is ready');
  },
  async 'first-week-error'(page) {
    await failRequests(page, '/programme');
    await openOnboarding(page);
    await completeOnboarding(page);
    await expectText(page, 'We couldn’t load your week');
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
    await expectText(page, 'We plan your sessions from these');
  },
  async 'availability-confirmation'(page) {
    await openAsMember(page, 'EditAnswer', {step: 'availability'});
    await page.getByRole('checkbox', {name: 'Tuesday'}).click();
    await page.getByRole('checkbox', {name: 'Saturday'}).click();
    await pressButton(page, 'Save');
    await expectText(page, 'Move to 5 days a week?');
  },
  async 'sign-out'(page) {
    await openAsMember(page, 'Settings');
    await pressButton(page, 'Sign out');
    await expectText(page, 'Stay signed in');
  },
  async 'staff-settings'(page) {
    await openApp(page, seededAccounts.coach);
    await openTab(page, 'Account');
    await expectText(page, 'Text size');
  },
};
