import {expect, type Page} from '@playwright/test';
import {seededAccounts} from '../support/accounts';
import {
  expectText,
  failRequests,
  navigateTo,
  openApp,
  setOffline,
  stallRequests,
  stubResponse,
} from '../support/app';
import {
  chooseFilter,
  downloadTool,
  getButton,
  openDiscipline,
  openSpace,
  openTools,
} from '../support/library';
import type {ScreenScenarios} from './ScreenScenario';

const {freeMember, subscriber} = seededAccounts;

async function playPodcast(page: Page) {
  await openApp(page, freeMember);
  await openSpace(page, 'Podcasts');
  await getButton(page, /^Sleeping well after 50/).click();
  await expectText(page, /0:0[1-9] of 1:3/);
  await getButton(page, 'Pause Sleeping well after 50').click();
}

export const libraryScenarios: ScreenScenarios = {
  async 'home-cards'(page) {
    await openApp(page, subscriber);
    await expectText(page, 'Today’s routine');
    await expectText(page, /sessions done/);
    await getButton(page, /^Tools/).evaluate(card =>
      card.scrollIntoView({block: 'center'}),
    );
  },
  async disciplines(page) {
    await openApp(page, subscriber);
    await navigateTo(page, 'Library');
    await expectText(page, /videos in 16 disciplines/);
  },
  async videos(page) {
    await openApp(page, freeMember);
    await openDiscipline(page, 'Cardio');
    await expectText(page, /min • Beginner/);
  },
  async 'videos-loading'(page) {
    await stallRequests(page, '/content');
    await openApp(page, subscriber);
    await openDiscipline(page, 'Knee health');
    await expectText(page, 'Loading videos…');
  },
  async 'videos-error'(page) {
    await failRequests(page, '/content');
    await openApp(page, subscriber);
    await openDiscipline(page, 'Knee health');
    await expectText(page, 'We couldn’t load the videos');
  },
  async 'videos-no-match'(page) {
    await openApp(page, subscriber);
    await openDiscipline(page, 'Knee health');
    await chooseFilter(page, 'Length', '31 to 45+ min');
    await chooseFilter(page, 'Level', 'Beginner');
    await expectText(page, 'No video matches; clear filters.');
  },
  async 'length-filter'(page) {
    await openApp(page, subscriber);
    await openDiscipline(page, 'Knee health');
    await getButton(page, /^Length/).click();
    await expectText(page, 'Up to 10 min');
  },
  async 'search-offline'(page) {
    await openApp(page, subscriber);
    await navigateTo(page, 'Library');
    await getButton(page, 'Search videos').click();
    await page.getByRole('textbox').fill('salsa');
    await expectText(page, /^\d videos?/);
    await page.getByRole('switch').click();
    await setOffline(page, true);
    await expectText(page, 'You can browse, but not play videos');
  },
  async 'new-this-week'(page) {
    await openApp(page, freeMember);
    await navigateTo(page, 'NewContent');
    await expectText(page, 'Article • Nutrition');
  },
  async spaces(page) {
    await openApp(page, subscriber);
    await navigateTo(page, 'Spaces');
    await expectText(page, 'Watch, listen and read');
  },
  async 'space-therapy'(page) {
    await openApp(page, freeMember);
    await openSpace(page, 'Therapy');
    await expectText(page, 'Sore or hurt?');
  },
  async 'space-empty'(page) {
    await stubResponse(page, '/content', {items: []});
    await openApp(page, subscriber);
    await openSpace(page, 'Personal development');
    await expectText(page, 'Nothing here just yet');
  },
  async article(page) {
    await openApp(page, freeMember);
    await openSpace(page, 'Therapy');
    await getButton(page, /^Sore or hurt/).click();
    await expectText(page, 'Ordinary soreness');
  },
  'mini-player': playPodcast,
  async 'audio-player'(page) {
    await playPodcast(page);
    await getButton(page, /^Open the player/).click();
    await expectText(page, 'Transcript');
  },
  async tools(page) {
    await openApp(page, freeMember);
    await openTools(page);
    await page.route('**/media/**', route => route.abort());
    await getButton(page, 'Download Hydration tracker').click();
    await expectText(page, 'That didn’t download');
  },
  async 'tools-offline'(page) {
    await openApp(page, subscriber);
    await openTools(page);
    await downloadTool(page, 'Hydration tracker');
    await page.getByText('is now on your phone').click();
    await setOffline(page, true);
    await expectText(page, 'Connect to download');
  },
  async 'tool-viewer'(page) {
    await openApp(page, subscriber);
    await openSpace(page, 'Nutrition');
    await getButton(page, /^Healthy plate planner/).click();
    await expect(page.getByRole('img', {name: 'Page 1 of 2'})).toBeVisible();
  },
};
