import type {Page} from '@playwright/test';
import {createMember, seededAccounts} from '../support/accounts';
import {
  failRequests,
  openApp,
  openTab,
  setOffline,
  stallRequests,
  stubResponse,
} from '../support/app';
import {writeMessage} from '../support/chat';
import type {ScreenScenarios} from './ScreenScenario';

const EMPTY_PAGE = {items: [], nextCursor: null};
const THREAD_MESSAGES_PATTERN = '**/api/threads/*/messages*';

function waitForText(page: Page, text: string) {
  return page.getByText(text).first().waitFor();
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', {name}).first().click();
}

/** Opens the seeded conversation without marking it as read for the other tests. */
async function openChat(page: Page) {
  await page.route('**/api/threads/*/read', route => route.abort());
  await openApp(page, seededAccounts.subscriber);
  await openTab(page, 'Coach');
}

async function openFlaggedMember(page: Page) {
  await openApp(page, seededAccounts.coach);
  await pressButton(page, 'Alan Kerr');
  await waitForText(page, 'Add a session');
}

async function addSession(page: Page) {
  await openFlaggedMember(page);
  await pressButton(page, 'Add a session');
  await page.getByRole('radio').first().click();
}

export const coachingScenarios: ScreenScenarios = {
  async chat(page) {
    await openChat(page);
    await waitForText(page, 'That helped');
  },
  async 'chat-empty'(page) {
    await openApp(page, await createMember(page));
    await openTab(page, 'Coach');
    await waitForText(page, 'Ask us anything');
  },
  async 'chat-loading'(page) {
    await page.route(THREAD_MESSAGES_PATTERN, () => {});
    await openChat(page);
    await waitForText(page, 'Your coaches');
  },
  async 'chat-error'(page) {
    await page.route(THREAD_MESSAGES_PATTERN, route => route.abort());
    await openChat(page);
    await waitForText(page, 'We couldn’t load the messages');
  },
  async 'chat-offline'(page) {
    await openChat(page);
    await waitForText(page, 'That helped');
    await setOffline(page, true);
    await writeMessage(page, 'Can I do it twice a day?');
    await waitForText(page, 'Sending');
  },
  async 'chat-not-sent'(page) {
    await openChat(page);
    await page.route('**/api/threads/*/messages', route =>
      route.fulfill({status: 422, json: {code: 'validation_failed'}}),
    );
    await writeMessage(page, 'Can I do it twice a day?');
    await waitForText(page, 'Not sent');
  },
  async inbox(page) {
    await openApp(page, seededAccounts.coach);
    await waitForText(page, 'Joyce Mensah');
  },
  async 'inbox-empty'(page) {
    await stubResponse(page, '/inbox/counts', {flagCount: 0, waitingCount: 0});
    await stubResponse(page, '/inbox/flags', EMPTY_PAGE);
    await stubResponse(page, '/inbox/threads', EMPTY_PAGE);
    await openApp(page, seededAccounts.coach);
    await waitForText(page, 'Everyone has had a reply');
  },
  async 'inbox-loading'(page) {
    await stallRequests(page, '/inbox/flags');
    await openApp(page, seededAccounts.coach);
    await waitForText(page, 'waiting for a reply');
  },
  async 'inbox-error'(page) {
    await failRequests(page, '/inbox/flags');
    await openApp(page, seededAccounts.coach);
    await waitForText(page, 'We couldn’t load the inbox');
  },
  async thread(page) {
    await openApp(page, seededAccounts.coach);
    await pressButton(page, 'Joyce Mensah');
    await waitForText(page, 'No reply needed');
  },
  async 'thread-flagged'(page) {
    await openFlaggedMember(page);
    await pressButton(page, 'Message');
    await waitForText(page, 'A flag is open');
  },
  async members(page) {
    await openApp(page, seededAccounts.coach);
    await openTab(page, 'Members');
    await waitForText(page, 'alan@example.com');
  },
  async 'members-no-match'(page) {
    await openApp(page, seededAccounts.coach);
    await openTab(page, 'Members');
    await page.getByRole('textbox', {name: 'Find a member'}).fill('Zebedee');
    await waitForText(page, 'No member matches');
  },
  member: openFlaggedMember,
  async 'member-resolve-flag'(page) {
    await openFlaggedMember(page);
    await pressButton(page, 'Mark as followed up');
    await waitForText(page, 'Resolve flag');
  },
  async 'member-picker'(page) {
    await openFlaggedMember(page);
    await pressButton(page, 'Swap');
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
    await waitForText(page, 'Check the week');
  },
};
