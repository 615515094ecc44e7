import {expect, type Page} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import {seededAccounts} from './accounts';
import {openApp, openTab} from './app';

/** A ten-second test pattern with sound. */
export function generateVideo(): Buffer {
  const inputs =
    '-f lavfi -i testsrc=size=320x180:rate=10:duration=10 -f lavfi -i sine=d=10';
  const output = '-pix_fmt yuv420p -movflags frag_keyframe -f mp4 pipe:1';
  return execFileSync('ffmpeg', `-v error ${inputs} ${output}`.split(' '));
}

export async function openNewContentForm(page: Page) {
  await openApp(page, seededAccounts.editor);
  await openTab(page, 'Add new');
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  buffer: Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: buttonName}).click();
  await (
    await fileChooser
  ).setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

export async function chooseOption(page: Page, field: string, option: string) {
  await page.getByRole('button', {name: `${field}:`}).click();
  await page.getByRole('radio', {name: option, exact: true}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
