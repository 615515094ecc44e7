import {expect, type Page} from '@playwright/test';
import {createMember} from './support/accounts';
import {failRequests, navigateTo, openApp} from './support/app';
import {openDiscipline} from './support/library';
import {waitForPlayback} from './support/player';
import {getChargeCount, pressRestore, pressSubscribe} from './support/store';
import {test} from './support/test';

async function isEntitled(member) {
  return (await member.callApi('GET', '/entitlement')).active;
}

function countUnfinishedPurchases(page: Page) {
  return page.evaluate(
    async () =>
      (await window.previewControls.purchases.getUnfinishedPurchases()).length,
  );
}

/** Pays in the store and closes the app, without the server hearing of the purchase. */
async function payAndCloseApp(page: Page, member) {
  await openApp(page, member);
  await failRequests(page, '/entitlement/sync');
  await navigateTo(page, 'Paywall');
  await pressSubscribe(page);
  await expect(page.getByText('Your payment is safe')).toBeVisible();
  const {origin} = new URL(page.url());
  await page.goto('about:blank');
  await page.unrouteAll();
  return origin;
}

/** Deletes everything that the app stored. The fake store's account, a cookie, remains. */
async function clearAppStorage(page: Page, origin: string) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'local_storage,indexeddb,cache_storage,file_systems',
  });
}

test('acceptance check 3: a premium Pilates video plays after a purchase', async ({
  page,
}) => {
  const member = await createMember(page);
  await openApp(page, member);
  await openDiscipline(page, 'Pilates');

  await page.getByRole('button', {name: /Pilates for beginners/}).click();
  await expect(
    page.getByRole('heading', {name: 'Goodstead Premium'}),
  ).toBeVisible();
  await pressSubscribe(page);

  await waitForPlayback(page);
  await expect(
    page.getByRole('heading', {name: 'Pilates for beginners'}),
  ).toBeVisible();
  expect(await isEntitled(member)).toBe(true);
});

test('acceptance check 4: Restore after a reinstall grants access without a new charge', async ({
  page,
}) => {
  const member = await createMember(page);
  await clearAppStorage(page, await payAndCloseApp(page, member));
  await openApp(page);
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
  await openApp(page, member);
  await navigateTo(page, 'Settings');
  await expect(
    page.getByRole('button', {name: 'Subscription Free'}),
  ).toBeVisible();
  expect(await isEntitled(member)).toBe(false);

  await pressRestore(page);

  await expect(page.getByText('Premium is restored')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Subscription Premium'}),
  ).toBeVisible();
  expect(await isEntitled(member)).toBe(true);
  expect(await getChargeCount(page)).toBe(1);
});

test('the next launch grants and finishes a purchase that was paid but not synced', async ({
  page,
}) => {
  const member = await createMember(page);
  await payAndCloseApp(page, member);
  expect(await isEntitled(member)).toBe(false);

  await openApp(page);

  await expect.poll(() => isEntitled(member)).toBe(true);
  await expect.poll(() => countUnfinishedPurchases(page)).toBe(0);
  expect(await getChargeCount(page)).toBe(1);
});

test('a 403 on premium media opens the Paywall, and a purchase plays it', async ({
  page,
}) => {
  const member = await createMember(page);
  const {items} = await member.callApi('GET', '/content');
  const video = items.find(({title}) => title === 'Pilates for beginners');
  await openApp(page, member);

  await navigateTo(page, 'Player', {contentId: video.id});
  await pressSubscribe(page);

  await waitForPlayback(page);
});
