import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import testAccounts from '../dev/testAccounts.json';
import {createMember} from './support/accounts';
import {
  navigateTo,
  openApp,
  openTab,
  pressButton,
  setOffline,
} from './support/app';
import {completeOnboarding} from './support/onboarding';
import {
  getVideoPosition,
  openShortestSession,
  rateSession,
  speedUpPlayback,
  waitForPlayback,
  watchUntilDone,
} from './support/player';
import {test} from './support/test';

async function startSession(page) {
  const member = await createMember(page, {profile: {sessionMinutes: 10}});
  await openApp(page, member);
  const session = await openShortestSession(page, member);
  await waitForPlayback(page);
  return {member, session};
}

test('a new member registers, plays their first session, rates it and sees it done', async ({
  page,
}) => {
  test.slow();
  await openApp(page);
  await pressButton(page, 'Create an account');
  const getField = name => page.getByRole('textbox', {name, exact: true});
  await getField('Your name').fill('Joan Park');
  await getField('Email address').fill(`${randomUUID()}@example.com`);
  await getField('Password').fill(testAccounts.password);
  await page.getByRole('checkbox', {name: 'I agree'}).click();
  await pressButton(page, 'Create my account');
  await completeOnboarding(page);
  await pressButton(page, 'Go to Home');
  await pressButton(page, 'Not now');

  await page.getByRole('button', {name: /^Start (?!the check)/}).click();
  await pressButton(page, 'Start');
  await watchUntilDone(page);
  await expect(page.getByText('That’s 1 of 3 this week.')).toBeVisible();
  await rateSession(page, {effort: 3, pain: 0});

  await expect(page.getByText('1 of 3 sessions done')).toBeVisible();
});

test('playback resumes at its position after the app is restarted', async ({
  page,
}) => {
  const {session} = await startSession(page);
  await speedUpPlayback(page);
  await waitForPlayback(page, 40);
  await pressButton(page, 'Pause');
  await expect(
    page.getByRole('button', {name: 'Play', exact: true}),
  ).toBeVisible();

  await openApp(page);
  await navigateTo(page, 'Player', {contentId: session.content.id});

  await waitForPlayback(page);
  expect(await getVideoPosition(page)).toBeGreaterThan(30);
});

test('an expired media URL is renewed without losing the position', async ({
  page,
}) => {
  await startSession(page);
  const expiredUrl = await page.locator('video').getAttribute('src');
  const expiredDirectory = expiredUrl.replace(/[^/]+$/, '');
  await waitForPlayback(page, 2);
  await page.route(
    url => url.href.includes(expiredDirectory),
    route => route.fulfill({status: 410}),
  );
  await page.clock.setFixedTime(Date.now() + 3 * 60 * 60 * 1000);

  await page.getByRole('slider').click();

  await expect(page.locator('video')).not.toHaveAttribute('src', expiredUrl);
  await waitForPlayback(page, 120);
});

test('a session that is done and rated offline reaches the server on reconnect', async ({
  page,
}) => {
  const {member} = await startSession(page);
  await setOffline(page, true);
  await pressButton(page, 'Mark done');
  await rateSession(page, {effort: 2, pain: 1});
  await openTab(page, 'Programme');
  await expect(page.getByText('1 of 3 done')).toBeVisible();

  await setOffline(page, false);

  await expect
    .poll(async () => (await member.callApi('GET', '/session-logs')).items)
    .toMatchObject([{effort: 2, pain: 1, stoppedEarly: false}]);
});

test('after "I feel unwell", Home says to speak to a doctor first', async ({
  page,
}) => {
  const {member} = await startSession(page);

  await pressButton(page, 'I feel unwell');
  await pressButton(page, 'End session');

  await expect(page.getByText(/speak to a doctor/i).first()).toBeVisible();
  await expect
    .poll(async () => (await member.callApi('GET', '/programme')).care)
    .toMatchObject({doctorFirstReason: 'unwell', hasOpenFlag: true});
});
