import {expect, type Page} from '@playwright/test';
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
import type {ScreenScenarios} from './ScreenScenario';

async function openProgramme(page: Page, account = seededAccounts.subscriber) {
  await openApp(page, account);
  await openTab(page, 'Programme');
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

export const programmeScenarios: ScreenScenarios = {
  async home(page) {
    await openApp(page, seededAccounts.subscriber);
    await expectText(page, 'Up next');
  },
  async 'home-loading'(page) {
    await stallRequests(page, '/programme');
    await openApp(page, seededAccounts.subscriber);
    await expectText(page, 'Loading your programme');
  },
  async 'home-offline'(page) {
    await openApp(page, seededAccounts.subscriber);
    await expectText(page, 'Up next');
    await setOffline(page, true);
    await expectText(page, 'downloaded tools are still here');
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
  async week(page) {
    await openProgramme(page);
    await expect(getSessionRows(page).first()).toBeVisible();
  },
  async 'week-past'(page) {
    await openProgramme(page);
    await pressButton(page, 'Previous week');
    await expectText(page, 'Skipped');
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
  async 'week-error'(page) {
    await failRequests(page, '/programme');
    await openProgramme(page);
    await expectText(page, 'Open my downloaded tools');
  },
  detail: openNextSession,
  async 'detail-gentler'(page) {
    await openNextSession(page);
    await page.getByRole('radio', {name: 'A bit tired'}).click();
    await expect(page.getByRole('button', {name: 'Swap for'})).toBeInViewport({
      ratio: 1,
    });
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
