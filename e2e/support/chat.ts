import type {Page} from '@playwright/test';

export async function writeMessage(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Write a message'}).fill(text);
  await page.getByRole('button', {name: 'Send'}).click();
}
