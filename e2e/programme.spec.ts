import {expect} from '@playwright/test';
import {createMember, seededAccounts, signInToApi} from './support/accounts';
import {openApp, openTab, pressButton} from './support/app';
import {completeOnboarding} from './support/onboarding';
import {rateSession} from './support/player';
import {
  completeSession,
  getSessionRows,
  getSessions,
  reportEarlierKneePain,
} from './support/programme';
import {test} from './support/test';

test('acceptance check 1: a new account gets three safe sessions', async ({
  page,
}) => {
  const member = await createMember(page, {profile: null});
  await openApp(page, member);

  await completeOnboarding(page);
  await pressButton(page, 'Go to Home');
  await pressButton(page, 'Not now');
  await openTab(page, 'Programme');

  const videos = (await getSessions(member)).map(session => session.content);
  expect(videos).toHaveLength(3);
  await expect(getSessionRows(page)).toContainText(
    videos.map(video => video.title),
  );
  for (const video of videos) {
    expect(video.durationSec).toBeLessThanOrEqual(20 * 60);
    expect(video.contraindications).not.toContain('knee');
    expect(video.floorWork).toBe(false);
  }
});

test('acceptance check 9: five days regenerate the week and keep the done session', async ({
  page,
}) => {
  const member = await createMember(page);
  const [doneSession] = await getSessions(member);
  await completeSession(member, doneSession);
  await openApp(page, member);
  await openTab(page, 'Programme');

  await pressButton(page, 'Change availability');
  await page.getByRole('checkbox', {name: 'Tuesday'}).click();
  await page.getByRole('checkbox', {name: 'Thursday'}).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Update my programme');

  await expect(getSessionRows(page)).toHaveText([
    /Done/,
    /Up next/,
    /Planned/,
    /Planned/,
    /Planned/,
  ]);
  await expect(getSessionRows(page).first()).toContainText(
    doneSession.content.title,
  );
});

test('a tired member swaps in a gentler session with one tap', async ({
  page,
}) => {
  const member = await createMember(page);
  const [original] = await getSessions(member);
  await openApp(page, member);
  await pressButton(page, `Start ${original.content.title}`);

  await page.getByRole('radio', {name: 'A bit tired'}).click();
  await page.getByRole('button', {name: 'Swap for'}).click();

  await expect(
    page.getByText('You swapped to something gentler'),
  ).toBeVisible();
  const [{content}] = await getSessions(member);
  expect(content.durationSec).toBeLessThan(original.content.durationSec);
  await pressButton(page, 'Back');
  await expect(
    page.getByRole('button', {name: `Start ${content.title}`}),
  ).toBeVisible();
});

test('a skipped session gives way to the next', async ({page}) => {
  await openApp(page, await createMember(page));
  await openTab(page, 'Programme');
  await getSessionRows(page).first().click();

  await pressButton(page, 'Skip this session');
  await pressButton(page, 'Back');

  await expect(getSessionRows(page)).toHaveText([
    /Skipped/,
    /Up next/,
    /Planned/,
  ]);
});

test('severe pain makes the week gentler and the member is told why', async ({
  page,
}) => {
  const member = await createMember(page, {
    profile: {level: 'active', conditions: ['none']},
  });
  const [session] = await getSessions(member);
  await openApp(page, member);
  await pressButton(page, `Start ${session.content.title}`);

  await pressButton(page, 'Mark done');
  await rateSession(page, {effort: 4, pain: 8, painArea: 'Knee'});

  await expect(
    page.getByText('beginner level and rest your knee'),
  ).toBeAttached();
  const levels = (await getSessions(member)).map(({content}) => content.level);
  expect(levels).toEqual(['active', 'beginner', 'beginner']);
});

test('the coach sees the next-day answer, and the member sees the follow-up', async ({
  page,
}) => {
  const member = await createMember(page);
  const coach = await signInToApi(page, seededAccounts.coach);
  await reportEarlierKneePain(member);
  await openApp(page, member);

  await expect(
    page.getByText('How is the pain in your knee today?'),
  ).toBeVisible();
  await pressButton(page, 'Worse');
  await expect(page.getByText('We’re sorry it’s worse')).toBeVisible();

  const {flags} = await coach.callApi('GET', `/members/${member.id}`);
  expect(flags).toMatchObject([{followUpAnswer: 'worse'}]);
  await coach.callApi('POST', `/pain-flags/${flags[0].id}/resolve`, {});
  await expect(page.getByText('Priya has followed up')).toBeVisible();
});
