import {expect} from '@playwright/test';
import {createMember, seededAccounts} from './support/accounts';
import {openApp} from './support/app';
import {
  chooseFile,
  chooseOption,
  generateVideo,
  openNewContentForm,
} from './support/editor';
import {waitForPlayback} from './support/player';
import {test} from './support/test';

test('acceptance check 8: a new video appears in "New this week" and plays', async ({
  page,
  browser,
}) => {
  const title = 'A walk by the river';
  await openNewContentForm(page);
  await chooseFile(page, 'Choose a video', 'walk.mp4', generateVideo());
  await expect(page.getByText('Ready • 1 min')).toBeVisible({timeout: 60_000});
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await chooseOption(page, 'Space', 'Wellbeing');
  await chooseOption(page, 'Posture', 'Standing');
  await page.getByRole('switch', {name: 'Premium only'}).click();
  await expect(page.getByRole('switch', {name: 'Mark as new'})).toBeChecked();
  await page.getByRole('checkbox', {name: 'every condition'}).click();
  await page.getByRole('checkbox', {name: 'There is no floor work'}).click();
  await page.getByRole('button', {name: 'Publish', exact: true}).click();
  await expect(
    page.getByRole('button', {name: new RegExp(`${title}.*Published`)}),
  ).toBeVisible();

  const memberPage = await (await browser.newContext()).newPage();
  await openApp(memberPage, await createMember(memberPage));
  await expect(memberPage.getByText('New this week')).toBeVisible();
  await memberPage.getByRole('button', {name: title}).click();
  await memberPage.getByRole('button', {name: 'Start', exact: true}).click();

  await waitForPlayback(memberPage);
  await expect(memberPage.locator('video')).not.toHaveJSProperty(
    'videoWidth',
    0,
  );
  await memberPage.context().close();
});

test('scrolling to the end of the content list loads the next page', async ({
  page,
}) => {
  await openApp(page, seededAccounts.editor);
  const rows = page.getByRole('button', {name: /Published/});

  await rows.nth(19).scrollIntoViewIfNeeded();

  await expect(rows.nth(20)).toBeAttached();
});
