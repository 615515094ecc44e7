import {expect} from '@playwright/test';
import {createMember, seededAccounts} from './support/accounts';
import {expectText, openApp, openTab, pressButton} from './support/app';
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

test('a saved draft appears in the open search results', async ({page}) => {
  await openApp(page, seededAccounts.editor);
  await expectText(page, /^\d+ items$/);
  await page.getByRole('textbox', {name: 'Search content'}).fill('rowing boat');
  await expectText(page, 'Nothing matches');

  await openTab(page, 'Add new');
  await page.getByRole('textbox', {name: 'Title'}).fill('Rowing a boat');
  await pressButton(page, 'Save draft');

  await expect(
    page.getByRole('button', {name: /^Rowing a boat.*Draft/}),
  ).toBeVisible();
});
