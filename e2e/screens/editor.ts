import {expect, type Page} from '@playwright/test';
import {seededAccounts} from '../support/accounts';
import {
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

async function showText(page: Page, text: string | RegExp) {
  const element = page.getByText(text).filter({visible: true}).first();
  await expect(element).toBeVisible();
  await element.evaluate(node => node.scrollIntoView({block: 'center'}));
}

async function openList(page: Page) {
  await openApp(page, seededAccounts.editor);
}

async function openItem(page: Page, title: string) {
  await openList(page);
  await page.getByRole('textbox', {name: 'Search content'}).fill(title);
  await page
    .getByRole('button', {name: new RegExp(`^${title}`)})
    .first()
    .click();
}

async function startUpload(page: Page, data = Buffer.from('not a video')) {
  await openNewContentForm(page);
  await page.getByRole('textbox', {name: 'Title'}).fill('First steps in salsa');
  await chooseFile(page, 'Choose a video', 'first-steps-salsa.mp4', data);
}

export const editorScenarios: ScreenScenarios = {
  async list(page) {
    await page.route(`**/api${LIST_PATH}`, async route => {
      const {items} = await (await route.fetch()).json();
      const videos = items.filter(item => item.kind === 'video');
      const rows = ROW_STATES.map((state, index) => ({
        ...videos[index * 20],
        ...state,
      }));
      await route.fulfill({json: {items: rows}});
    });
    await openList(page);
    await showText(page, '5 items');
  },
  async 'list-loading'(page) {
    await stallRequests(page, LIST_PATH);
    await openList(page);
    await showText(page, 'Loading…');
  },
  async 'list-empty'(page) {
    await stubResponse(page, LIST_PATH, {items: []});
    await openList(page);
    await showText(page, 'Nothing here yet');
  },
  async 'list-error'(page) {
    await failRequests(page, LIST_PATH);
    await openList(page);
    await showText(page, 'We couldn’t load the content');
  },
  async 'list-offline-no-match'(page) {
    await openList(page);
    await page.getByRole('textbox').fill('kayaking');
    await setOffline(page, true);
    await showText(page, 'editing needs a connection');
  },
  async 'form-new'(page) {
    await openNewContentForm(page);
    await showText(page, 'Choose a video');
  },
  async 'form-uploading'(page) {
    await stallRequests(page, '/media');
    await startUpload(page);
    await showText(page, /^Uploading/);
  },
  async 'form-upload-error'(page) {
    await failRequests(page, '/media');
    await startUpload(page);
    await showText(page, 'Not uploaded');
  },
  async 'form-processing'(page) {
    await stubResponse(page, '/media', PROCESSING_ASSET, 201);
    await startUpload(page);
    await showText(page, 'Processing…');
  },
  async 'form-processing-failed'(page) {
    await startUpload(page);
    await showText(page, 'We couldn’t read this file');
  },
  async 'form-article-errors'(page) {
    await openNewContentForm(page);
    await page.getByRole('radio', {name: 'Article'}).click();
    await page.getByRole('textbox', {name: 'Title'}).fill('Drinking enough');
    await pressButton(page, 'Publish');
    await showText(page, 'Write the article before you publish');
  },
  async 'form-published'(page) {
    await openItem(page, 'Pilates for beginners');
    await showText(page, 'Extras');
  },
  async 'form-safety-check'(page) {
    await openItem(page, 'Pilates for beginners');
    await showText(page, 'There is no floor work');
  },
  async contraindications(page) {
    await openNewContentForm(page);
    await pressButton(page, /^Not suitable for:/);
    await page.getByRole('checkbox', {name: 'Knee', exact: true}).click();
  },
  async 'date-picker'(page) {
    await openItem(page, 'Pilates for beginners');
    await pressButton(page, /^Publish date:/);
    await showText(page, 'Publish right away');
  },
  async conflict(page) {
    await openItem(page, 'Pilates for beginners');
    await chooseOption(page, 'Level', 'Active');
    await page.route(`**/api${LIST_PATH}/*`, route =>
      route.fulfill({status: 409, json: {code: 'edit_conflict'}}),
    );
    await pressButton(page, 'Save changes');
    await showText(page, 'There’s a newer version');
  },
  async 'preview-video'(page) {
    await openItem(page, 'Pilates for beginners');
    await pressButton(page, 'Preview as a member');
    await expect(page.getByRole('button', {name: 'Play'})).toBeVisible();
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
