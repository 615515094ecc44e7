import type {Page} from '@playwright/test';
import {createMember, seededAccounts} from '../support/accounts';
import {
  expectText,
  navigateTo,
  openApp,
  openTab,
  pressButton,
  setOffline,
  stallRequests,
  stubResponse,
} from '../support/app';
import {writeMessage} from '../support/chat';
import {answerSteps, completeOnboarding} from '../support/onboarding';
import {createQueryScenarios} from './queryScenarios';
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

async function submitSignIn(page: Page) {
  await openSignedOut(page, 'SignIn', {email: EMAIL});
  await page.getByRole('textbox', {name: 'Password'}).fill('a password');
  await pressButton(page, 'Sign in');
}

async function openFirstWeek(page: Page) {
  await openOnboarding(page);
  await completeOnboarding(page);
}

/** Presses `buttonName` without a connection. */
async function submitOffline(page: Page, buttonName: string) {
  await setOffline(page, true);
  await pressButton(page, buttonName);
  return expectText(page, 'We couldn’t connect');
}

export const accountScenarios: ScreenScenarios = {
  async welcome(page) {
    await openApp(page);
    await expectText(page, 'Stronger and steadier');
  },
  async 'welcome-text-size'(page) {
    await openApp(page);
    await pressButton(page, 'Text size');
    await expectText(page, 'Extra large');
  },
  async 'sign-in-loading'(page) {
    await stallRequests(page, '/auth/login');
    await submitSignIn(page);
    await page.locator('[aria-busy=true]').waitFor();
  },
  async 'sign-in-offline'(page) {
    await openSignedOut(page, 'SignIn', {email: EMAIL});
    await page.getByRole('textbox', {name: 'Password'}).fill('a password');
    return submitOffline(page, 'Sign in');
  },
  async 'sign-in-keep-account'(page) {
    await stubResponse(page, '/auth/login', {code: 'deletion_pending'}, 409);
    await submitSignIn(page);
    await expectText(page, 'Keep your account?');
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
    return expectText(page, 'Lots of people have just joined');
  },
  async 'registration-error'(page) {
    await openSignedOut(page, 'Registration');
    await pressButton(page, 'Create my account');
    await expectText(page, 'Tick the box');
  },
  async 'forgotten-password'(page) {
    await openSignedOut(page, 'ForgottenPassword', {email: EMAIL});
    await expectText(page, 'Email me a code');
  },
  async 'forgotten-password-offline'(page) {
    await openSignedOut(page, 'ForgottenPassword', {email: EMAIL});
    return submitOffline(page, 'Email me a code');
  },
  async 'reset-password-error'(page) {
    await stubResponse(
      page,
      '/auth/reset-password',
      {code: 'invalid_reset_code'},
      422,
    );
    await openSignedOut(page, 'ResetPassword', {email: EMAIL});
    await page.getByRole('textbox', {name: '6-digit code'}).fill('123456');
    await page.getByRole('textbox', {name: 'New password'}).fill('a password');
    await pressButton(page, 'Save and sign in');
    return expectText(page, 'That code isn’t right');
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
  async 'step-error'(page) {
    await openOnboarding(page);
    await pressButton(page, 'Continue');
    await expectText(page, 'Enter an age from');
  },
  async 'step-offline'(page) {
    await createStepScenario(5)(page);
    await submitOffline(page, 'Plan my first week');
  },
  async 'step-sign-out'(page) {
    await openOnboarding(page);
    await pressButton(page, 'Back');
    await expectText(page, 'start these five questions afresh');
  },
  async 'step-heart'(page) {
    await createStepScenario(3)(page);
    await page.getByRole('checkbox', {name: 'Heart'}).click();
    await page.getByRole('radio', {name: 'Not yet'}).click();
    return expectText(page, 'Please speak to your doctor');
  },
  async consent(page) {
    await createStepScenario(3)(page);
    await pressButton(page, 'Continue');
    await expectText(page, 'Yes, I agree');
  },
  async 'first-week'(page) {
    await openFirstWeek(page);
    await expectText(page, 'Your first week is ready');
  },
  ...createQueryScenarios('first-week', {
    open: openFirstWeek,
    path: '/programme',
  }),
  settings: createSettingsScenario('Settings', 'Beginner • 3 sessions a week'),
  answers: createSettingsScenario('Answers', 'Mon, Wed, Fri'),
  'edit-name': createSettingsScenario('EditName', 'You sign in as'),
  'change-password': createSettingsScenario('ChangePassword', 'New password'),
  export: createSettingsScenario('ExportData', 'Save or send a copy'),
  help: createSettingsScenario('Help', 'Common questions'),
  'delete-account': createSettingsScenario('DeleteAccount', 'Straight away'),
  async 'settings-account'(page) {
    await openAsMember(page, 'Settings');
    return expectText(page, 'Sign out');
  },
  ...createQueryScenarios('edit-answer', {
    open: page => openAsMember(page, 'EditAnswer', {step: 'level'}),
    path: '/profile',
  }),
  ...createQueryScenarios('answers', {
    open: page => openAsMember(page, 'Answers'),
    path: '/profile',
  }),
  async 'answers-offline'(page) {
    await openAsMember(page, 'Answers');
    await expectText(page, 'Mon, Wed, Fri');
    await setOffline(page, true);
    await expectText(page, 'This is your saved copy');
  },
  async 'edit-answer-offline'(page) {
    await openAsMember(page, 'EditAnswer', {step: 'level'});
    await page.getByRole('radio', {name: 'Intermediate'}).click();
    await submitOffline(page, 'Save');
  },
  async 'edit-name-offline'(page) {
    await openAsMember(page, 'EditName');
    await page.getByRole('textbox', {name: 'Your name'}).fill('Maggie Ellis');
    await submitOffline(page, 'Save');
  },
  async 'unsaved-changes'(page) {
    await openAsMember(page, 'EditName');
    await page.getByRole('textbox', {name: 'Your name'}).fill('Maggie Ellis');
    await pressButton(page, 'Back');
    await expectText(page, 'Leave without saving?');
  },
  async 'change-password-error'(page) {
    await openAsMember(page, 'ChangePassword');
    await page
      .getByRole('textbox', {name: 'Current password'})
      .fill('incorrect');
    await page.getByRole('textbox', {name: 'New password'}).fill('a password');
    await pressButton(page, 'Save');
    await expectText(page, 'That isn’t your current password');
  },
  async 'export-offline'(page) {
    await openAsMember(page, 'ExportData');
    await submitOffline(page, 'Save or send a copy');
  },
  async 'delete-account-offline'(page) {
    await openAsMember(page, 'DeleteAccount');
    await pressButton(page, 'Delete my account');
    await submitOffline(page, 'Yes, delete it');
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
  async 'sign-out-unsent'(page) {
    await openApp(page, await createMember(page));
    await openTab(page, 'Coach');
    await setOffline(page, true);
    await writeMessage(page, 'Can I do it twice a day?');
    await navigateTo(page, 'Settings');
    await pressButton(page, 'Sign out');
    await expectText(page, '1 item hasn’t been sent');
  },
  async crash(page) {
    await stubResponse(page, '/blocks', {items: [null]});
    await openAsMember(page, 'BlockedMembers');
    await expectText(page, 'Something went wrong');
  },
  async 'staff-settings'(page) {
    await openApp(page, seededAccounts.coach);
    await openTab(page, 'Account');
    await expectText(page, 'Text size');
  },
};
