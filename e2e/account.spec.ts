import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import testAccounts from '../dev/testAccounts.json';
import {createMember} from './support/accounts';
import {navigateTo, openApp, pressButton} from './support/app';
import {waitForEmail} from './support/mail';
import {answerSteps, completeOnboarding} from './support/onboarding';
import {test} from './support/test';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

async function signIn(
  page: Page,
  email: string,
  password = testAccounts.password,
) {
  await pressButton(page, 'Sign in');
  await getField(page, 'Email address').fill(email);
  await page.keyboard.press('Enter');
  await page.keyboard.type(password);
  await page.keyboard.press('Enter');
}

async function openSettingsAsNewMember(page: Page) {
  const member = await createMember(page);
  await openApp(page, member);
  await navigateTo(page, 'Settings');
  return member;
}

async function expectHome(page: Page) {
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
}

test('a visitor registers, answers the questionnaire and reaches Home', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Create an account');
  await getField(page, 'Your name').fill('Joan Park');
  await getField(page, 'Email address').fill(`${randomUUID()}@example.com`);
  await getField(page, 'Password').fill(testAccounts.password);
  await page.getByRole('checkbox', {name: 'I agree'}).click();
  await pressButton(page, 'Create my account');

  await completeOnboarding(page);

  await expect(
    page.getByText('3 sessions, Joan, chosen with your knees in mind.'),
  ).toBeVisible();
  await pressButton(page, 'Go to Home');
  await pressButton(page, 'Not now');
  await expectHome(page);
});

test('onboarding resumes after the app is closed', async ({page}) => {
  await openApp(page, await createMember(page, {profile: null}));
  await answerSteps(page, 3);
  await page.waitForFunction(() =>
    localStorage['persist:state'].includes('knee'),
  );

  await page.reload();

  await expect(page.getByRole('checkbox', {name: 'Knee'})).toBeChecked();
});

test('a member resets a forgotten password with the e-mailed code', async ({
  page,
}) => {
  const {email} = await createMember(page);
  await openApp(page);
  await navigateTo(page, 'SignIn', {email});
  await pressButton(page, 'Forgotten your password?');
  await pressButton(page, 'Email me a code');
  const [code] = (await waitForEmail(email)).match(/\d{6}/);

  await getField(page, '6-digit code').fill(code);
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Save and sign in');

  await expectHome(page);
});

test('a password change on another device signs this one out', async ({
  page,
}) => {
  const {callApi} = await openSettingsAsNewMember(page);

  await callApi('PUT', '/account/password', {
    currentPassword: testAccounts.password,
    newPassword: 'a new password',
  });

  await expect(
    page.getByRole('button', {name: 'Create an account'}),
  ).toBeVisible();
});

test('the text size reaches the profile', async ({page}) => {
  const {callApi} = await openSettingsAsNewMember(page);

  await page.getByRole('radio', {name: 'Extra large'}).click();

  await expect
    .poll(() => callApi('GET', '/profile'))
    .toMatchObject({textScale: 'xl'});
});

test('a member exports their data', async ({page}) => {
  const {email} = await openSettingsAsNewMember(page);
  await pressButton(page, 'Export my data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save or send a copy'),
  ]);

  expect(JSON.parse(readFileSync(await download.path(), 'utf8'))).toMatchObject(
    {
      account: {email},
      profile: {conditions: ['knee']},
    },
  );
});

test('a member deletes their account, then signs in and keeps it', async ({
  page,
}) => {
  const {email} = await openSettingsAsNewMember(page);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete it');

  await signIn(page, email);
  await pressButton(page, 'Keep my account');

  await expectHome(page);
});

test('registration links to the privacy notice', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'Create an account');

  const [browserPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, 'Privacy notice'),
  ]);

  await expect(
    browserPage.getByRole('heading', {name: 'Privacy notice'}),
  ).toBeVisible();
});
