import type {Page} from '@playwright/test';
import {createMember, seededAccounts, signInToApi} from '../support/accounts';
import {
  expectText,
  failRequests,
  openApp,
  openTab,
  pressButton,
  setOffline,
  stallRequests,
  stubResponse,
} from '../support/app';
import {writeMessage} from '../support/chat';
import type {ScreenScenarios} from './ScreenScenario';

const EMPTY_PAGE = {items: [], nextCursor: null};
const THREAD_MESSAGES_PATTERN = '**/api/threads/*/messages*';

/** Opens the seeded conversation as if it had been read. It stays unread for the other tests. */
async function openChat(page: Page) {
  await page.route('**/api/threads/*/read', route => route.abort());
  const member = await signInToApi(page, seededAccounts.subscriber);
  const threadPath = `/threads/${member.threadId}`;
  const thread = await member.callApi('GET', threadPath);
  await stubResponse(page, threadPath, {...thread, unreadCount: 0});
  await openApp(page, member);
  await openTab(page, 'Coach');
}

async function openFlaggedMember(page: Page) {
  await openApp(page, seededAccounts.coach);
  await page.getByRole('button', {name: 'Alan Kerr'}).first().click();
  await expectText(page, 'Add a session');
}

async function addSession(page: Page) {
  await openFlaggedMember(page);
  await page.getByRole('button', {name: 'Add a session'}).first().click();
  await page.getByRole('radio').first().click();
}

export const coachingScenarios: ScreenScenarios = {
  async chat(page) {
    await openChat(page);
    await expectText(page, 'That helped');
  },
  async 'chat-empty'(page) {
    await openApp(page, await createMember(page));
    await openTab(page, 'Coach');
    await expectText(page, 'Ask us anything');
  },
  async 'chat-loading'(page) {
    await page.route(THREAD_MESSAGES_PATTERN, () => {});
    await openChat(page);
    await expectText(page, 'Your coaches');
  },
  async 'chat-error'(page) {
    await page.route(THREAD_MESSAGES_PATTERN, route => route.abort());
    await openChat(page);
    await expectText(page, 'We couldn’t load the messages');
  },
  async 'chat-offline'(page) {
    await openChat(page);
    await expectText(page, 'That helped');
    await setOffline(page, true);
    await writeMessage(page, 'Can I do it twice a day?');
    await expectText(page, 'Sending');
  },
  async 'chat-not-sent'(page) {
    await openChat(page);
    await page.route('**/api/threads/*/messages', route =>
      route.fulfill({status: 422, json: {code: 'validation_failed'}}),
    );
    await writeMessage(page, 'Can I do it twice a day?');
    await expectText(page, 'Not sent');
  },
  async inbox(page) {
    await openApp(page, seededAccounts.coach);
    await expectText(page, 'Joyce Mensah');
  },
  async 'inbox-empty'(page) {
    await stubResponse(page, '/inbox/counts', {flagCount: 0, waitingCount: 0});
    await stubResponse(page, '/inbox/flags', EMPTY_PAGE);
    await stubResponse(page, '/inbox/threads', EMPTY_PAGE);
    await openApp(page, seededAccounts.coach);
    await expectText(page, 'Everyone has had a reply');
  },
  async 'inbox-loading'(page) {
    await stallRequests(page, '/inbox/flags');
    await openApp(page, seededAccounts.coach);
    await expectText(page, 'waiting for a reply');
  },
  async 'inbox-error'(page) {
    await failRequests(page, '/inbox/flags');
    await openApp(page, seededAccounts.coach);
    await expectText(page, 'We couldn’t load the inbox');
  },
  async thread(page) {
    await openApp(page, seededAccounts.coach);
    await pressButton(page, /Joyce Mensah/);
    await expectText(page, 'No reply needed');
  },
  async 'thread-flagged'(page) {
    await openFlaggedMember(page);
    await pressButton(page, /Message/);
    await expectText(page, 'A flag is open');
  },
  async members(page) {
    await openApp(page, seededAccounts.coach);
    await openTab(page, 'Members');
    await expectText(page, 'alan@example.com');
  },
  async 'members-no-match'(page) {
    await openApp(page, seededAccounts.coach);
    await openTab(page, 'Members');
    await page.getByRole('textbox', {name: 'Find a member'}).fill('Zebedee');
    await expectText(page, 'No member matches');
  },
  member: openFlaggedMember,
  async 'member-resolve-flag'(page) {
    await openFlaggedMember(page);
    await pressButton(page, 'Mark as followed up');
    await expectText(page, 'Resolve flag');
  },
  async 'member-picker'(page) {
    await openFlaggedMember(page);
    await page.getByRole('button', {name: 'Swap'}).first().click();
    await page.getByRole('radio').first().waitFor();
  },
  async 'member-edited'(page) {
    await addSession(page);
    await page.getByText('Earlier flags').scrollIntoViewIfNeeded();
  },
  async 'member-conflict'(page) {
    await addSession(page);
    await page.route('**/api/members/*/programme', route =>
      route.request().method() === 'PATCH'
        ? route.fulfill({status: 409, json: {code: 'version_conflict'}})
        : route.continue(),
    );
    await pressButton(page, 'Save programme');
    await expectText(page, 'Check the week');
  },
};
