import {expect, type Page} from '@playwright/test';
import {openTab} from './app';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export async function openDiscipline(page: Page, name: string) {
  await openTab(page, 'Library');
  await getButton(page, new RegExp(`^${name}( \\d+ videos)?$`)).click();
}

export async function openSpace(page: Page, name: string) {
  await openTab(page, 'Spaces');
  await getButton(page, name).click();
}

export async function openTools(page: Page) {
  await openTab(page, 'Spaces');
  await getButton(page, /^Tools/).click();
}

export async function chooseFilter(page: Page, title: string, option: string) {
  await getButton(page, new RegExp(`^${title}:`)).click();
  await page.getByRole('radio', {name: option}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function downloadTool(page: Page, title: string) {
  await getButton(page, `Download ${title}`).click();
  await expect(getButton(page, `Open ${title}`)).toBeVisible();
}
