import type {Page} from '@playwright/test';
import {createMember, seededAccounts, signInToApi} from '../support/accounts';
import {
  expectText,
  failRequests,
  openApp,
  openTab,
  pressButton,
  setOffline,
  stubResponse,
} from '../support/app';
import {writeMessage} from '../support/chat';
import {createQueryScenarios} from './queryScenarios';
import type {ScreenScenarios} from './ScreenScenario';

const EMPTY_PAGE = {items: [], nextCursor: null};
const MESSAGES_PATH = '/threads/*/messages';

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

function openInbox(page: Page) {
  return openApp(page, seededAccounts.coach);
}

async function openThread(page: Page) {
  await openInbox(page);
  await pressButton(page, /Joyce Mensah/);
}

async function openMembers(page: Page) {
  await openInbox(page);
  await openTab(page, 'Members');
}

async function pressFlaggedMember(page: Page) {
  await openInbox(page);
  await page.getByRole('button', {name: 'Alan Kerr'}).first().click();
}

async function openFlaggedMember(page: Page) {
  await pressFlaggedMember(page);
  await expectText(page, 'Add a session');
}

async function openPicker(page: Page) {
  await openFlaggedMember(page);
  await page.getByRole('button', {name: 'Swap'}).first().click();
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
  ...createQueryScenarios('chat', {open: openChat, path: MESSAGES_PATH}),
  async 'chat-offline'(page) {
    await openChat(page);
    await expectText(page, 'That helped');
    await setOffline(page, true);
    await writeMessage(page, 'Can I do it twice a day?');
    await expectText(page, 'Sending');
  },
  async 'chat-not-sent'(page) {
    await openChat(page);
    await expectText(page, 'That helped');
    await stubResponse(page, MESSAGES_PATH, {code: 'validation_failed'}, 422);
    await writeMessage(page, 'Can I do it twice a day?');
    await expectText(page, 'Not sent');
  },
  async inbox(page) {
    await openInbox(page);
    await expectText(page, 'Joyce Mensah');
  },
  async 'inbox-empty'(page) {
    await stubResponse(page, '/inbox/counts', {flagCount: 0, waitingCount: 0});
    await stubResponse(page, '/inbox/flags', EMPTY_PAGE);
    await stubResponse(page, '/inbox/threads', EMPTY_PAGE);
    await openInbox(page);
    await expectText(page, 'Everyone has had a reply');
  },
  ...createQueryScenarios('inbox', {open: openInbox, path: '/inbox/flags'}),
  async 'inbox-offline'(page) {
    await openInbox(page);
    await expectText(page, 'Joyce Mensah');
    await setOffline(page, true);
    await expectText(page, 'This may be out of date');
  },
  async thread(page) {
    await openThread(page);
    await expectText(page, 'No reply needed');
  },
  async 'thread-empty'(page) {
    await stubResponse(page, MESSAGES_PATH, EMPTY_PAGE);
    await openFlaggedMember(page);
    await pressButton(page, /Message/);
    await expectText(page, 'No messages yet');
  },
  ...createQueryScenarios('thread', {open: openThread, path: MESSAGES_PATH}),
  async 'thread-offline'(page) {
    await openThread(page);
    await expectText(page, 'No reply needed');
    await setOffline(page, true);
    await expectText(page, 'You’re offline');
  },
  async 'thread-flagged'(page) {
    await openFlaggedMember(page);
    await pressButton(page, /Message/);
    await expectText(page, 'A flag is open');
  },
  async members(page) {
    await openMembers(page);
    await expectText(page, 'alan@example.com');
  },
  ...createQueryScenarios('members', {open: openMembers, path: '/members'}),
  async 'members-offline'(page) {
    await openMembers(page);
    await expectText(page, 'alan@example.com');
    await setOffline(page, true);
    await expectText(page, 'You’re offline');
  },
  async 'members-empty'(page) {
    await stubResponse(page, '/members', EMPTY_PAGE);
    await openMembers(page);
    await expectText(page, 'No members yet');
  },
  async 'members-no-match'(page) {
    await openMembers(page);
    await page.getByRole('textbox', {name: 'Find a member'}).fill('Zebedee');
    await expectText(page, 'No member matches');
  },
  member: openFlaggedMember,
  ...createQueryScenarios('member', {
    open: pressFlaggedMember,
    path: '/members/*',
  }),
  async 'member-programme-error'(page) {
    await failRequests(page, '/members/*/programme');
    await pressFlaggedMember(page);
    return expectText(page, 'We couldn’t load the programme');
  },
  async 'member-progress'(page) {
    await openFlaggedMember(page);
    return expectText(page, 'Active minutes each week');
  },
  async 'member-offline'(page) {
    await addSession(page);
    await setOffline(page, true);
    await pressButton(page, 'Save programme');
    await expectText(page, 'We couldn’t connect');
  },
  async 'member-resolve-flag'(page) {
    await openFlaggedMember(page);
    await pressButton(page, 'Mark as followed up');
    await expectText(page, 'Resolve flag');
  },
  async 'member-picker'(page) {
    await openPicker(page);
    await page.getByRole('radio').first().waitFor();
  },
  ...createQueryScenarios('member-picker', {
    open: openPicker,
    path: '/members/*/safe-videos',
    isSection: true,
  }),
  async 'member-picker-no-match'(page) {
    await openPicker(page);
    await page.getByRole('textbox', {name: 'Search videos'}).fill('kayaking');
    return expectText(page, 'No suitable video matches');
  },
  async 'member-edited'(page) {
    await addSession(page);
    return expectText(page, 'Just added');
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
