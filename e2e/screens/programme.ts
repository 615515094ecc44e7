import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createMember, seededAccounts, signInToApi} from '../support/accounts';
import {
  expectText,
  failRequests,
  navigateTo,
  openApp,
  openTab,
  pressButton,
  setOffline,
  stallRequests,
  stubResponse,
} from '../support/app';
import {
  completeSession,
  getSessionRows,
  getSessions,
  reportEarlierKneePain,
} from '../support/programme';
import {createQueryScenarios} from './queryScenarios';
import type {ScreenScenarios} from './ScreenScenario';

async function openProgramme(page: Page, account = seededAccounts.subscriber) {
  await openApp(page, account);
  await openTab(page, 'Programme');
}

async function openLoadedProgramme(page: Page) {
  await openProgramme(page);
  await expect(getSessionRows(page).first()).toBeVisible();
}

async function openNextSession(
  page: Page,
  account = seededAccounts.subscriber,
) {
  await openApp(page, account);
  await page
    .getByRole('button', {name: /^Start /})
    .first()
    .click();
  await expectText(page, 'Why this session');
}

async function openUnknownSession(page: Page) {
  await openApp(page, seededAccounts.subscriber);
  await navigateTo(page, 'SessionDetail', {contentId: randomUUID()});
}

export const programmeScenarios: ScreenScenarios = {
  async home(page) {
    await openApp(page, seededAccounts.subscriber);
    await expectText(page, 'Up next');
  },
  ...createQueryScenarios('home', {
    async open(page) {
      await openApp(page, seededAccounts.subscriber);
      await expectText(page, 'Today’s routine');
    },
    path: '/programme',
  }),
  async 'home-offline'(page) {
    await openApp(page, seededAccounts.subscriber);
    await expectText(page, 'Up next');
    await setOffline(page, true);
    await expectText(page, 'your downloads are still here');
  },
  async 'home-empty'(page) {
    const member = await createMember(page);
    const programme = await member.callApi('GET', '/programme');
    await stubResponse(page, '/programme', {...programme, sessions: []});
    await openApp(page, member);
    await expectText(page, 'No sessions planned');
  },
  async 'home-week-done'(page) {
    const member = await createMember(page, {profile: {availableDays: [1]}});
    await completeSession(member, (await getSessions(member))[0]);
    await openApp(page, member);
    await expectText(page, 'That’s your week done');
  },
  async 'home-level-offer'(page) {
    await openApp(page, {email: 'sheila@example.com'});
    await expectText(page, 'Ready for a little more?');
  },
  async 'home-follow-up'(page) {
    const member = await createMember(page);
    await reportEarlierKneePain(member);
    const {care} = await member.callApi('GET', '/programme');
    const coach = await signInToApi(page, seededAccounts.coach);
    await coach.callApi(
      'POST',
      `/pain-flags/${care.followUpQuestion.id}/resolve`,
      {},
    );
    await openApp(page, member);
    await expectText(page, 'has followed up');
  },
  async 'home-follow-up-worse'(page) {
    const member = await createMember(page);
    await reportEarlierKneePain(member);
    await openApp(page, member);
    await expectText(page, 'How is the pain');
    await setOffline(page, true);
    await pressButton(page, 'Worse');
    return expectText(page, 'tell your coach when you reconnect');
  },
  async 'home-unsent'(page) {
    const member = await createMember(page);
    await reportEarlierKneePain(member);
    await stubResponse(
      page,
      '/pain-flags/*/follow-up',
      {code: 'not_found'},
      404,
    );
    await openApp(page, member);
    await pressButton(page, 'Worse');
    await expectText(page, 'We couldn’t save your latest activity');
  },
  week: openLoadedProgramme,
  ...createQueryScenarios('week', {open: openProgramme, path: '/programme'}),
  async 'week-offline'(page) {
    await openLoadedProgramme(page);
    await setOffline(page, true);
    await expectText(page, 'This is your saved copy');
  },
  async 'week-refresh-error'(page) {
    await openLoadedProgramme(page);
    await failRequests(page, '/programme');
    await setOffline(page, true);
    await expectText(page, 'This is your saved copy');
    await setOffline(page, false);
    await expectText(page, 'We couldn’t refresh');
  },
  async 'week-past'(page) {
    await openProgramme(page);
    await pressButton(page, 'Previous week');
    await expectText(page, 'Skipped');
  },
  async 'week-past-empty'(page) {
    const member = await signInToApi(page, seededAccounts.subscriber);
    const programme = await member.callApi('GET', '/programme');
    await openLoadedProgramme(page);
    await stubResponse(page, '/programme', {...programme, sessions: []});
    await pressButton(page, 'Previous week');
    await expectText(page, 'A week off');
  },
  async 'week-past-error'(page) {
    await openLoadedProgramme(page);
    await failRequests(page, '/programme');
    await pressButton(page, 'Previous week');
    await expectText(page, 'We couldn’t load that week');
  },
  async 'week-past-loading'(page) {
    await openLoadedProgramme(page);
    await stallRequests(page, '/programme');
    await pressButton(page, 'Previous week');
    await expectText(page, /^Loading/);
  },
  async 'week-past-offline'(page) {
    await openLoadedProgramme(page);
    await setOffline(page, true);
    await pressButton(page, 'Previous week');
    await expectText(page, 'This will load by itself when you reconnect');
  },
  async 'week-short-with-flag'(page) {
    const member = await createMember(page);
    await reportEarlierKneePain(member);
    const programme = await member.callApi('GET', '/programme');
    const sessions = [{...programme.sessions[0], source: 'coach'}];
    await stubResponse(page, '/programme', {...programme, sessions});
    await openProgramme(page, member);
    await expectText(page, 'A shorter week');
  },
  detail: openNextSession,
  ...createQueryScenarios('detail', {
    open: openUnknownSession,
    path: '/content',
    loadingText: 'Loading the session',
  }),
  async 'detail-unavailable'(page) {
    await openUnknownSession(page);
    await expectText(page, 'This session is no longer available');
  },
  async 'detail-gentler'(page) {
    await openNextSession(page);
    await page.getByRole('radio', {name: 'A bit tired'}).click();
    await expect(page.getByRole('button', {name: 'Swap for'})).toBeInViewport({
      ratio: 1,
    });
    return expectText(page, 'Fancy something gentler?');
  },
  async 'detail-offline'(page) {
    await openNextSession(page);
    await setOffline(page, true);
    await expectText(page, 'Videos need a connection');
  },
  async 'detail-unsafe-and-locked'(page) {
    const member = await createMember(page);
    const {items} = await member.callApi('GET', '/content');
    const video = items.find(
      item => item.premium && item.contraindications.includes('knee'),
    );
    await openApp(page, member);
    await navigateTo(page, 'SessionDetail', {contentId: video.id});
    await expectText(page, 'This may not suit you');
  },
  async 'detail-doctor-first'(page) {
    await openNextSession(
      page,
      await createMember(page, {profile: {conditions: ['heart']}}),
    );
    await pressButton(page, 'Start');
    await expectText(page, 'Start anyway');
  },
};
