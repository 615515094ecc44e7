import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createMember, seededAccounts} from './support/accounts';
import {navigateTo, openApp, pressButton} from './support/app';
import {runTimer} from './support/fitnessCheck';
import {test} from './support/test';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** A member with a 20-minute strength session now and a 10-minute one two weeks ago. */
async function createActiveMember(page, {latestPain = 2} = {}) {
  const member = await createMember(page);
  const {items} = await member.callApi('GET', '/content');
  const video = items.find(item => item.disciplineId === 'strength');
  for (const [weekCount, minutes, pain] of [
    [2, 10, 5],
    [0, 20, latestPain],
  ]) {
    await member.callApi('POST', '/session-logs', {
      id: randomUUID(),
      contentId: video.id,
      completedAt: new Date(Date.now() - weekCount * WEEK_MS).toISOString(),
      activeSeconds: minutes * 60,
      pain,
    });
  }
  return member;
}

async function expectCharts(page) {
  await expect(page.getByText('20 minutes so far this week')).toBeVisible();
  await expect(
    page.getByRole('img', {name: 'Strength: 1 of 2 days this week.'}),
  ).toBeVisible();
  await expect(page.getByText('Down from 5 to 2 out of 10')).toBeVisible();
}

test('Progress shows the charts and leads to the session history', async ({
  page,
}) => {
  await openApp(page, await createActiveMember(page));

  await page.getByRole('button', {name: /progress/i}).click();

  await expectCharts(page);
  await pressButton(page, 'See all sessions');
  await expect(page.getByText('Session history')).toBeVisible();
  await expect(page.getByText('Pain 5 of 10').last()).toBeVisible();
});

test('the guided check compares the chair stand and stops at a stance that is not held', async ({
  page,
}) => {
  await page.clock.install();
  const birthYear = new Date().getFullYear() - 67;
  await openApp(page, await createMember(page, {profile: {birthYear}}));

  await pressButton(page, 'Start the check');
  await pressButton(page, 'I’m ready');
  await runTimer(page, 30);
  await pressButton(page, 'Fewer');
  await page.getByRole('radio', {name: 'With women'}).click();
  await pressButton(page, 'Save and continue');
  await runTimer(page, 10);
  await pressButton(page, 'Yes, I held it');
  await runTimer(page, 10);
  await pressButton(page, 'Not this time');
  await pressButton(page, 'See my progress');

  await expect(page.getByText('9 stands as a starting point')).toBeVisible();
  await expect(
    page.getByText(/manage 11 or more.*favours strength/),
  ).toBeVisible();
  await expect(page.getByText('1 of 3 held for 10 seconds')).toBeVisible();
  await expect(page.getByText(/Your next check is on/)).toBeVisible();
});

test('the check is not offered while a pain flag is open', async ({page}) => {
  await openApp(page, await createActiveMember(page, {latestPain: 8}));

  await navigateTo(page, 'Progress');

  await expect(
    page.getByText(/until your coach has followed up/),
  ).toBeVisible();
  await expect(page.getByText('Start the check')).toHaveCount(0);
});

test('a coach sees the member’s charts and check results', async ({page}) => {
  const member = await createActiveMember(page);
  await member.callApi('POST', '/fitness-test-results', {
    id: randomUUID(),
    kind: 'chair-stand',
    measuredAt: new Date().toISOString(),
    score: 13,
  });
  await openApp(page, seededAccounts.coach);

  await navigateTo(page, 'CoachMember', {memberId: member.id});

  await expectCharts(page);
  await expect(page.getByText('13 stands as a starting point')).toBeVisible();
});
