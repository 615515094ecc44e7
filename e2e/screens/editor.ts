import {expect, type Page} from '@playwright/test';
import {seededAccounts} from '../support/accounts';
import {
  expectText,
  failRequests,
  openApp,
  pressButton,
  setOffline,
  stallRequests,
  stubResponse,
} from '../support/app';
import {chooseFile, chooseOption, openNewContentForm} from '../support/editor';
import type {ScreenScenarios} from './ScreenScenario';

const LIST_PATH = '/editor/content';
const EMPTY_PAGE = {
  items: [],
  nextCursor: null,
  totalCount: 0,
  hasProcessingMedia: false,
};
const ROW_STATES = [
  {status: 'draft', pendingMediaStatus: 'processing', hasCaptions: false},
  {status: 'draft', pendingMediaStatus: 'failed'},
  {publishedAt: '2099-01-14T00:00:00Z'},
  {},
  {status: 'archived'},
];
const PROCESSING_ASSET = {
  key: 'processing',
  kind: 'video',
  status: 'processing',
  fileName: 'first-steps-salsa.mp4',
};

/** Answers list requests with one seeded video in each of `ROW_STATES`. */
async function stubRowStates(page: Page, pageFields = {}) {
  await page.route(`**/api${LIST_PATH}?*`, async route => {
    const url = `${route.request().url()}&kind=video&limit=100`;
    const json = await (await route.fetch({url})).json();
    const items = ROW_STATES.map((state, index) => ({
      ...json.items[index * 20],
      ...state,
    }));
    await route.fulfill({json: {...json, items, ...pageFields}});
  });
}

async function openList(page: Page) {
  await openApp(page, seededAccounts.editor);
}

async function openLoadedList(page: Page) {
  await openList(page);
  await expectText(page, /^\d+ items$/);
}

async function searchFor(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Search content'}).fill(text);
}

async function findItem(page: Page, title: string) {
  await openList(page);
  await searchFor(page, title);
  await expectText(page, /^\d+ of \d+ items$/);
  return page.getByRole('button', {name: new RegExp(`^${title}`)}).first();
}

async function openItem(page: Page, title: string) {
  await (await findItem(page, title)).click();
}

/** Opens a stored video's form, so that later requests for its file come from the preview. */
async function openVideoForm(page: Page) {
  await openItem(page, 'Pilates for beginners');
  await expectText(page, /^Ready/);
}

async function startUpload(page: Page, data = Buffer.from('not a video')) {
  await openNewContentForm(page);
  await page.getByRole('textbox', {name: 'Title'}).fill('First steps in salsa');
  await chooseFile(page, 'Choose a video', 'first-steps-salsa.mp4', data);
}

export const editorScenarios: ScreenScenarios = {
  async list(page) {
    await stubRowStates(page, {
      totalCount: ROW_STATES.length,
      nextCursor: null,
    });
    await openList(page);
    await expectText(page, '5 items');
  },
  async 'list-loading'(page) {
    await stallRequests(page, LIST_PATH);
    await openList(page);
    await expectText(page, 'Loading…');
  },
  async 'list-empty'(page) {
    await stubResponse(page, LIST_PATH, EMPTY_PAGE);
    await openList(page);
    return expectText(page, 'Nothing here yet');
  },
  async 'list-error'(page) {
    await failRequests(page, LIST_PATH);
    await openList(page);
    return expectText(page, 'We couldn’t load the content');
  },
  async 'list-matches'(page) {
    await openList(page);
    await chooseOption(page, 'Type', 'Video');
    await searchFor(page, 'min');
    await expectText(page, /^More than/);
  },
  async 'list-no-match'(page) {
    await openList(page);
    await searchFor(page, 'kayaking');
    return expectText(page, 'Nothing matches');
  },
  async 'list-next-page-error'(page) {
    await stubRowStates(page);
    await page.route(`**/api${LIST_PATH}?*cursor=*`, route =>
      route.fulfill({status: 500}),
    );
    await openList(page);
    // Reaching the end loads the page by itself, unless the list is being refetched.
    await expect(async () => {
      await pressButton(page, /^(Show more|Retry)$/);
      await expect(page.getByRole('alert')).toBeVisible({timeout: 1000});
    }).toPass();
    return page.getByRole('button', {name: /^(Show more|Retry)$/}).last();
  },
  async 'list-offline'(page) {
    await openLoadedList(page);
    await setOffline(page, true);
    return expectText(page, 'editing need a connection');
  },
  async 'list-offline-search'(page) {
    await openLoadedList(page);
    await setOffline(page, true);
    await searchFor(page, 'salsa');
    return expectText(page, 'This will load by itself');
  },
  async 'status-filter'(page) {
    await openLoadedList(page);
    await pressButton(page, 'Status: Any status');
    await expectText(page, 'Scheduled');
  },
  async 'form-new'(page) {
    await openNewContentForm(page);
    await expectText(page, 'Choose a video');
  },
  async 'form-loading'(page) {
    await stallRequests(page, `${LIST_PATH}/*`);
    await openItem(page, 'Pilates for beginners');
    await expectText(page, 'Loading…');
  },
  async 'form-error'(page) {
    await failRequests(page, `${LIST_PATH}/*`);
    await openItem(page, 'Pilates for beginners');
    await expectText(page, 'We couldn’t load this item');
  },
  async 'form-offline-unloaded'(page) {
    const row = await findItem(page, 'Pilates for beginners');
    await setOffline(page, true);
    await row.click();
    await expectText(page, 'This will load by itself');
  },
  async 'form-stored'(page) {
    await openVideoForm(page);
  },
  async 'form-offline'(page) {
    await openVideoForm(page);
    await setOffline(page, true);
    await expectText(page, 'You can save when you’re back online');
  },
  async 'form-save-error'(page) {
    await openItem(page, 'Eating for strong bones');
    await expectText(page, 'Article text');
    await failRequests(page, `${LIST_PATH}/*`);
    await pressButton(page, 'Save changes');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  async 'form-uploading'(page) {
    await stallRequests(page, '/media');
    await startUpload(page);
    await expectText(page, /^Uploading/);
  },
  async 'form-upload-error'(page) {
    await failRequests(page, '/media');
    await startUpload(page);
    return expectText(page, 'Not uploaded');
  },
  async 'form-processing'(page) {
    await stubResponse(page, '/media', PROCESSING_ASSET, 201);
    await startUpload(page);
    return expectText(page, 'Processing…');
  },
  async 'form-processing-failed'(page) {
    await startUpload(page);
    return expectText(page, 'We couldn’t read this file');
  },
  async 'form-article-errors'(page) {
    await openNewContentForm(page);
    await page.getByRole('radio', {name: 'Article'}).click();
    await page.getByRole('textbox', {name: 'Title'}).fill('Drinking enough');
    await pressButton(page, 'Publish');
    return expectText(page, 'Write the article before you publish');
  },
  async 'form-published'(page) {
    await openItem(page, 'Pilates for beginners');
    return expectText(page, 'Extras');
  },
  async 'form-safety-check'(page) {
    await openItem(page, 'Pilates for beginners');
    return expectText(page, 'There is no floor work');
  },
  async contraindications(page) {
    await openNewContentForm(page);
    await pressButton(page, /^Not suitable for:/);
    await page.getByRole('checkbox', {name: 'Knee', exact: true}).click();
  },
  async 'date-picker'(page) {
    await openItem(page, 'Pilates for beginners');
    await pressButton(page, /^Publish date:/);
    await expectText(page, 'Publish right away');
  },
  async archive(page) {
    await openVideoForm(page);
    await pressButton(page, 'Archive');
    await expectText(page, 'Archive this?');
  },
  async conflict(page) {
    await openItem(page, 'Pilates for beginners');
    await chooseOption(page, 'Level', 'Active');
    await page.route(`**/api${LIST_PATH}/*`, route =>
      route.fulfill({status: 409, json: {code: 'edit_conflict'}}),
    );
    await pressButton(page, 'Save changes');
    await expectText(page, 'There’s a newer version');
  },
  async 'preview-video'(page) {
    await openItem(page, 'Pilates for beginners');
    await pressButton(page, 'Preview as a member');
    await expect(page.getByRole('button', {name: 'Play'})).toBeVisible();
  },
  async 'preview-loading'(page) {
    await openVideoForm(page);
    await stallRequests(page, '/media/*');
    await pressButton(page, 'Preview as a member');
    await expectText(page, 'Loading…');
  },
  async 'preview-error'(page) {
    await openVideoForm(page);
    await failRequests(page, '/media/*');
    await pressButton(page, 'Preview as a member');
    await expectText(page, 'We couldn’t load the preview');
  },
  async 'preview-offline'(page) {
    await openVideoForm(page);
    await setOffline(page, true);
    await pressButton(page, 'Preview as a member');
    await expectText(page, 'This will load by itself');
  },
  async 'preview-empty'(page) {
    await openNewContentForm(page);
    await pressButton(page, 'Preview as a member');
    await expectText(page, 'The file will appear here');
  },
  async 'preview-article'(page) {
    await openItem(page, 'Eating for strong bones');
    await pressButton(page, 'Preview as a member');
    await expect(page.getByRole('heading', {name: 'Preview'})).toBeVisible();
  },
  async 'preview-tool'(page) {
    await openItem(page, 'Hydration tracker');
    await pressButton(page, 'Preview as a member');
    await expect(page.getByRole('img', {name: /^Page 1/})).toBeVisible();
  },
};
