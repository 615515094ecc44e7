import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {seededAccounts} from '../support/accounts';
import {
  expectText,
  failRequests,
  navigateTo,
  openApp,
  pressButton,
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
import {createQueryScenarios} from './queryScenarios';
import type {ScreenScenario, ScreenScenarios} from './ScreenScenario';

const {freeMember, subscriber} = seededAccounts;

async function openLibrary(page: Page) {
  await openApp(page, subscriber);
  await navigateTo(page, 'Library');
}

async function openKneeVideos(page: Page) {
  await openApp(page, subscriber);
  await openDiscipline(page, 'Knee health');
}

async function openNewContent(page: Page) {
  await openApp(page, freeMember);
  await navigateTo(page, 'NewContent');
}

async function openSpaceAsFreeMember(page: Page, name: string) {
  await openApp(page, freeMember);
  await openSpace(page, name);
}

function openTherapy(page: Page) {
  return openSpaceAsFreeMember(page, 'Therapy');
}

async function openArticle(page: Page) {
  await openTherapy(page);
  await pressButton(page, /^Sore or hurt/);
}

async function startPodcast(page: Page) {
  await openSpaceAsFreeMember(page, 'Podcasts');
  await pressButton(page, /^Sleeping well after 50/);
}

async function playPodcast(page: Page) {
  await startPodcast(page);
  await expectText(page, /0:0[1-9] of 1:3/);
  await pressButton(page, 'Pause Sleeping well after 50');
}

async function openAudioPlayer(page: Page) {
  await startPodcast(page);
  await pressButton(page, /^Open the player/);
  await expectText(page, 'Now playing');
}

async function openToolList(page: Page) {
  await openApp(page, freeMember);
  await openTools(page);
}

async function openTool(page: Page) {
  await openApp(page, subscriber);
  await openSpace(page, 'Nutrition');
  await pressButton(page, /^Healthy plate planner/);
}

function createEmptyScenario(
  open: ScreenScenario,
  expectedText: string,
): ScreenScenario {
  return async page => {
    await stubResponse(page, '/content', {items: []});
    await open(page);
    await expectText(page, expectedText);
  };
}

/** Goes offline once `loadedText` shows that the screen has its data. */
function createOfflineScenario(
  open: ScreenScenario,
  loadedText: string | RegExp,
): ScreenScenario {
  return async page => {
    await open(page);
    await expectText(page, loadedText);
    await setOffline(page, true);
    await expectText(page, 'You’re offline.');
  };
}

export const libraryScenarios: ScreenScenarios = {
  async 'home-cards'(page) {
    await openApp(page, subscriber);
    await expectText(page, 'Today’s routine');
    await expectText(page, /sessions done/);
    return getButton(page, /^Tools/);
  },
  async disciplines(page) {
    await openLibrary(page);
    await expectText(page, /videos in 16 disciplines/);
  },
  async 'disciplines-loading'(page) {
    await stallRequests(page, '/content');
    await openLibrary(page);
    await expectText(page, 'Videos for every level');
  },
  'disciplines-offline': createOfflineScenario(openLibrary, /16 disciplines/),
  async videos(page) {
    await openApp(page, freeMember);
    await openDiscipline(page, 'Cardio');
    await expectText(page, /min • Beginner/);
  },
  ...createQueryScenarios('videos', {open: openKneeVideos, path: '/content'}),
  'videos-empty': createEmptyScenario(openKneeVideos, 'No videos for you here'),
  async 'videos-no-match'(page) {
    await openKneeVideos(page);
    await chooseFilter(page, 'Length', '31 to 45+ min');
    await chooseFilter(page, 'Level', 'Beginner');
    await expectText(page, 'No video matches; clear filters.');
  },
  async 'length-filter'(page) {
    await openKneeVideos(page);
    await pressButton(page, /^Length/);
    await expectText(page, 'Up to 10 min');
  },
  async 'search-offline'(page) {
    await openLibrary(page);
    await pressButton(page, 'Search videos');
    await page.getByRole('textbox').fill('salsa');
    await expectText(page, /^\d videos?/);
    await page.getByRole('switch').click();
    await setOffline(page, true);
    await expectText(page, 'You can browse, but not play videos');
  },
  async 'new-this-week'(page) {
    await openNewContent(page);
    await expectText(page, 'Article • Nutrition');
  },
  ...createQueryScenarios('new-this-week', {
    open: openNewContent,
    path: '/content',
  }),
  'new-this-week-empty': createEmptyScenario(openNewContent, 'Nothing new'),
  'new-this-week-offline': createOfflineScenario(
    openNewContent,
    'Article • Nutrition',
  ),
  async spaces(page) {
    await openApp(page, subscriber);
    await navigateTo(page, 'Spaces');
    await expectText(page, 'Watch, listen and read');
  },
  'spaces-offline': createOfflineScenario(async page => {
    await openApp(page, subscriber);
    await expectText(page, 'Today’s routine');
    await navigateTo(page, 'Spaces');
  }, 'Watch, listen and read'),
  async space(page) {
    await openTherapy(page);
    await expectText(page, 'Sore or hurt?');
  },
  ...createQueryScenarios('space', {open: openTherapy, path: '/content'}),
  'space-empty': createEmptyScenario(
    page => openSpaceAsFreeMember(page, 'Personal development'),
    'Nothing here just yet',
  ),
  'space-offline': createOfflineScenario(openTherapy, 'Sore or hurt?'),
  async article(page) {
    await openArticle(page);
    await expectText(page, 'Ordinary soreness');
  },
  ...createQueryScenarios('article', {open: openArticle, path: '/content/*'}),
  'mini-player': playPodcast,
  async 'audio-player'(page) {
    await playPodcast(page);
    await pressButton(page, /^Open the player/);
    await expectText(page, 'Transcript');
  },
  async 'audio-player-loading'(page) {
    await stallRequests(page, '/content/*');
    await openAudioPlayer(page);
    await expectText(page, 'Loading…');
  },
  async 'audio-player-error'(page) {
    await failRequests(page, '/content/*');
    await openAudioPlayer(page);
    await expectText(page, 'Your place is saved');
  },
  async 'audio-player-offline'(page) {
    await stallRequests(page, '/content/*');
    await openAudioPlayer(page);
    await setOffline(page, true);
    await expectText(page, 'Audio needs a connection to play');
  },
  async 'audio-player-unavailable'(page) {
    await openApp(page, freeMember);
    await navigateTo(page, 'AudioPlayer', {contentId: randomUUID()});
    await expectText(page, 'no longer available');
  },
  async tools(page) {
    await openToolList(page);
    await page.route('**/media/**', route => route.abort());
    await pressButton(page, 'Download Hydration tracker');
    await expectText(page, 'That didn’t download');
  },
  ...createQueryScenarios('tools', {open: openToolList, path: '/content'}),
  'tools-empty': createEmptyScenario(openToolList, 'No tools just yet'),
  async 'tools-offline'(page) {
    await openApp(page, subscriber);
    await openTools(page);
    await downloadTool(page, 'Hydration tracker');
    await page.getByText('is now on your phone').click();
    await setOffline(page, true);
    await expectText(page, 'Connect to download');
  },
  async 'tool-viewer'(page) {
    await openTool(page);
    await expect(page.getByRole('img', {name: 'Page 1 of 2'})).toBeVisible();
  },
  async 'tool-viewer-remove'(page) {
    await openTool(page);
    await pressButton(page, 'Remove');
    await expectText(page, 'Remove this download?');
  },
  async 'tool-viewer-unavailable'(page) {
    await openApp(page, subscriber);
    await navigateTo(page, 'Tool', {contentId: randomUUID()});
    await expectText(page, 'no longer available');
  },
  async 'tool-viewer-loading'(page) {
    await stallRequests(page, '/content/*');
    await openTool(page);
    await expectText(page, 'Downloading, 0%');
  },
  async 'tool-viewer-offline'(page) {
    await stallRequests(page, '/content/*');
    await openTool(page);
    await setOffline(page, true);
    await expectText(page, 'will open by itself when you reconnect');
  },
  async 'tool-viewer-error'(page) {
    await page.route('**/media/**', route =>
      route.fulfill({body: 'Not a PDF'}),
    );
    await openTool(page);
    await expectText(page, 'We couldn’t open this tool');
  },
};
