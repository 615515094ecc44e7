import {expect, type Page} from '@playwright/test';
import {createMember, seededAccounts} from './support/accounts';
import {openApp, openTab, setOffline, stubResponse} from './support/app';
import {
  chooseFilter,
  downloadTool,
  getButton,
  openDiscipline,
  openSpace,
  openTools,
} from './support/library';
import {test} from './support/test';

const DAY_MS = 24 * 60 * 60 * 1000;
const {freeMember, subscriber} = seededAccounts;

function isApiUrl(url: URL) {
  return url.pathname.startsWith('/api/');
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true}).first();
}

/** Opens Home, and waits until everything that it shows is in storage. */
async function fillCache(page: Page, account = subscriber) {
  await openApp(page, account);
  await page.waitForFunction(
    () =>
      ['programme', 'profile', 'entitlement'].every(topic =>
        localStorage.queries?.includes(`"queryKey":["${topic}"`),
      ) && localStorage['persist:state'].includes('@example.com'),
  );
  await expect
    .poll(() =>
      page.evaluate(async () => (await caches.match('/catalogue.json'))?.ok),
    )
    .toBe(true);
}

/** Restarts without a connection. The preview itself must still load, unlike in `setOffline`. */
async function restartOffline(page: Page) {
  await page.route(isApiUrl, route => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {value: false}),
  );
  await page.reload();
}

function getAudioPosition(page: Page) {
  return page.locator('video').evaluate(element => element.currentTime);
}

test('acceptance check 5: a downloaded tool opens offline and videos show an offline message', async ({
  page,
}) => {
  await openApp(page, freeMember);
  await openTools(page);
  await downloadTool(page, 'Hydration tracker');

  await setOffline(page, true);

  await getButton(page, 'Open Hydration tracker').click();
  await expect(page.getByRole('img', {name: 'Page 1 of 1'})).toBeVisible();
  await getButton(page, 'Back').click();
  await openDiscipline(page, 'Beginner special');
  await getButton(page, /min • Beginner/)
    .first()
    .click();
  await expect(
    getVisibleText(page, 'You’re offline. Videos need a connection to play.'),
  ).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();
});

test('acceptance check 10: filters with no match show the empty state', async ({
  page,
}) => {
  await openApp(page, freeMember);
  await openDiscipline(page, 'Knee health');

  await chooseFilter(page, 'Length', '31 to 45+ min');
  await chooseFilter(page, 'Level', 'Beginner');

  await expect(
    page.getByText('No video matches; clear filters.'),
  ).toBeVisible();
});

test('a podcast keeps playing across tabs', async ({page}) => {
  await openApp(page, freeMember);
  await openSpace(page, 'Podcasts');
  await getButton(page, /^Sleeping well after 50/).click();
  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(1);

  await openTab(page, 'Library');

  const positionSec = await getAudioPosition(page);
  await expect
    .poll(() => getAudioPosition(page))
    .toBeGreaterThan(positionSec + 2);
  await expect(getButton(page, 'Pause Sleeping well after 50')).toBeVisible();
});

test('3,000 videos are searched and filtered without a request, in a virtualised list', async ({
  page,
}) => {
  const member = await createMember(page);
  const {items} = await member.callApi('GET', '/content');
  const video = items.find(item => item.title === 'Your very first session');
  await stubResponse(page, '/content', {
    items: Array.from({length: 3000}, (_, index) => ({
      ...video,
      id: `video-${index}`,
      title: `${index % 2 ? 'Café' : 'Garden'} stroll ${index}`,
      level: index % 3 ? 'beginner' : 'active',
    })),
  });
  // Live updates that parallel tests cause would refetch.
  await page.routeWebSocket(/socket\.io/, () => {});
  await fillCache(page, member);
  await openTab(page, 'Library');
  await getButton(page, 'Search videos').click();
  await expect(getButton(page, /^Garden stroll 0/)).toBeVisible();
  // Every cached query is now stale.
  await page.clock.setSystemTime(Date.now() + 60_000);
  const requestedUrls = [];
  page.on('request', request => {
    if (request.resourceType() === 'xhr') {
      requestedUrls.push(request.url());
    }
  });

  await page.getByRole('textbox').pressSequentially('CAFE');
  await chooseFilter(page, 'Level', 'Beginner');

  await expect(page.getByText('1000 videos')).toBeVisible();
  expect(requestedUrls).toEqual([]);
  expect(await getButton(page, /^Café stroll/).count()).toBeLessThan(100);
});

test('an unchanged catalogue costs a 304 after a restart', async ({page}) => {
  await fillCache(page);

  // Parallel tests publish content, so the restart repeats until none has in between.
  await expect(async () => {
    const response = page.waitForResponse('**/api/content');
    await page.reload();
    expect((await response).status()).toBe(304);
  }).toPass();
});

test('with the API unreachable, a cold start shows every list from the cache', async ({
  page,
}) => {
  await fillCache(page);
  await page.route(isApiUrl, route => route.abort());

  await page.reload();

  await expect(page.getByText('Today’s routine')).toBeVisible();
  await expect(page.getByText('New this week')).toBeVisible();
  await openTab(page, 'Programme');
  await expect(getButton(page, /^Session 1/)).toBeVisible();
  await openDiscipline(page, 'Knee health');
  await expect(getButton(page, /^Stairs made easier/)).toBeVisible();
  await openSpace(page, 'Therapy');
  await expect(getButton(page, /^Sore or hurt/)).toBeVisible();
  await expect(getButton(page, 'Retry').last()).toBeVisible();
});

test('a warm start shows Home while its requests wait in parallel', async ({
  page,
}) => {
  await fillCache(page);
  const pendingPaths = [];
  await page.route(isApiUrl, route => {
    pendingPaths.push(new URL(route.request().url()).pathname);
  });

  await page.reload();

  await expect(page.getByText('Today’s routine')).toBeVisible();
  await expect(page.getByText(/sessions done/)).toBeVisible();
  await expect
    .poll(() => pendingPaths)
    .toEqual(
      expect.arrayContaining([
        '/api/content',
        '/api/entitlement',
        '/api/profile',
        '/api/programme',
      ]),
    );
});

test('after 14 days offline, a cold start opens lists and downloads without the paywall', async ({
  page,
}) => {
  await fillCache(page);
  await openTools(page);
  await downloadTool(page, 'Weekly shopping list');
  await page.waitForFunction(() =>
    localStorage['persist:state'].includes('Weekly shopping list'),
  );
  await page.clock.setSystemTime(Date.now() + 14 * DAY_MS);

  await restartOffline(page);

  await openTools(page);
  await getButton(page, 'Open Weekly shopping list').click();
  await expect(page.getByRole('img', {name: 'Page 1 of 1'})).toBeVisible();
  await getButton(page, 'Back').click();
  await openDiscipline(page, 'Pilates');
  await getButton(page, /^Pilates for beginners/).click();
  await expect(
    getVisibleText(page, 'You’re offline. Videos need a connection to play.'),
  ).toBeVisible();
});
