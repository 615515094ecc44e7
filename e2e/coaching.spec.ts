import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createMember, seededAccounts} from './support/accounts';
import {navigateTo, openApp, openTab, setOffline} from './support/app';
import {writeMessage} from './support/chat';
import {
  openShortestSession,
  rateSession,
  watchUntilDone,
} from './support/player';
import {test as baseTest} from './support/test';

const test = baseTest.extend<{coachPage: Page}>({
  coachPage: async ({browser}, runTest) => {
    const coachPage = await browser.newPage();
    await openApp(coachPage, seededAccounts.coach);
    await runTest(coachPage);
    await coachPage.close();
  },
});

/** The name is unique, because parallel tests share the coaches' inbox. */
function createNamedMember(page: Page, profile = {}) {
  const displayName = `Ann ${randomUUID().slice(0, 6)}`;
  return createMember(page, {displayName, profile});
}

test('acceptance check 2: pain flag', async ({page, coachPage}) => {
  test.slow();
  const member = await createNamedMember(page, {sessionMinutes: 10});
  await openApp(page, member);
  const session = await openShortestSession(page, member);

  await watchUntilDone(page);
  await rateSession(page, {effort: 4, pain: 8, painArea: 'Knee'});

  const flagRow = coachPage.getByRole('button', {name: member.displayName});
  await expect(flagRow).toContainText('Pain 8');
  await expect(flagRow).toContainText(session.content.title);
  await openApp(page);
  await openTab(page, 'Programme');
  await expect(
    page.getByRole('button', {name: session.content.title}).last(),
  ).toContainText('Done');
});

test('acceptance check 6: queued message', async ({page, coachPage}) => {
  const member = await createNamedMember(page);
  await openApp(page, member);
  await openTab(page, 'Coach');
  await expect(page.getByText('Ask us anything')).toBeVisible();

  await setOffline(page, true);
  await writeMessage(page, 'Can I do it twice a day?');
  await expect(page.getByText('Sending')).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('Delivered, awaiting a reply')).toBeVisible();
  expect(
    await member.callApi('GET', `/threads/${member.threadId}`),
  ).toMatchObject({awaitingCoach: true});

  await coachPage.getByRole('button', {name: member.displayName}).click();
  await expect(page.getByText('Read, awaiting a reply')).toBeVisible();
  await writeMessage(coachPage, 'Yes, if it feels comfortable.');

  await expect(page.getByText('Yes, if it feels comfortable.')).toBeVisible();
  await expect(page.getByText('Priya, coach')).toBeVisible();
  await expect(page.getByText('awaiting a reply')).toBeHidden();
});

test('a member sees the session that a coach adds, without a refresh', async ({
  page,
  coachPage,
}) => {
  const member = await createNamedMember(page);
  await openApp(page, member);
  await openTab(page, 'Programme');
  await navigateTo(coachPage, 'CoachMember', {memberId: member.id});

  await coachPage.getByRole('button', {name: 'Add a session'}).click();
  await coachPage.getByRole('radio').first().click();
  await coachPage.getByRole('button', {name: 'Save programme'}).click();

  await expect(page.getByText('Chosen by your coach')).toBeVisible();
});
