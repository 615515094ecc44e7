import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createMember} from './accounts';
import {openApp, openTab, pressButton} from './app';

export const SAMPLE_PHOTO_PATH = 'dev/samples/photos/tulips.jpg';
export const TEXT_FILE_NAMED_JPG = {
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('This is not a photo.'),
};

/** Parallel tests share one feed, so each finds its posts by their text. */
export function createUniqueText(text: string) {
  return `${text} ${randomUUID().slice(0, 6)}`;
}

export function createPost(author, text: string) {
  return author.callApi('POST', '/posts', {
    id: randomUUID(),
    text: createUniqueText(text),
  });
}

export async function openFeed(page: Page, member) {
  await openApp(page, member);
  await openTab(page, 'Community');
}

export async function openGuidelinesAsNewMember(page: Page) {
  await openFeed(page, await createMember(page));
  await pressButton(page, 'New post');
  await expect(page.getByText('Before you post')).toBeVisible();
}

export async function writeFirstPost(page: Page, text: string) {
  await openGuidelinesAsNewMember(page);
  await pressButton(page, 'I agree');
  await page.getByLabel('What would you like to share?').fill(text);
}

export async function choosePhoto(page: Page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles(file);
  await expect(page.getByText('Remove photo')).toBeVisible();
}
