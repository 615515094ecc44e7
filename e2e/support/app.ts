import {expect, type Page} from '@playwright/test';

/** Opens the preview, signed in as `account` if one is given. */
export async function openApp(page: Page, account?: {email: string}) {
  await page.goto('/');
  await page.waitForFunction(() => window.previewControls);
  if (account) {
    await page.evaluate(
      email => window.previewControls.signIn(email),
      account.email,
    );
  }
  await page.waitForFunction(() => window.previewControls.navigation.isReady());
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

/** A string `name` must match exactly. The last match is pressed, since an open sheet renders last. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name, exact: true}).last().click();
}

export async function navigateTo(
  page: Page,
  routeName: string,
  params?: object,
) {
  await page.evaluate(
    args => window.previewControls.navigation.navigate(...args),
    [routeName, params],
  );
}

/** Returns the element. Ignores the hidden screens that stay mounted below the current one. */
export async function expectText(page: Page, text: string | RegExp) {
  const element = page.getByText(text).filter({visible: true}).first();
  await expect(element).toBeVisible();
  return element;
}

export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) {
    // A browser fetches each font on first use, whereas the phone's fonts are bundled.
    await page.evaluate(async () => {
      await Promise.all([...document.fonts].map(font => font.load()));
    });
  }
  await page.context().setOffline(isOffline);
}

/** A `*` in `path` matches one segment, such as an id. The query string is ignored. */
function createApiMatcher(path: string) {
  const pattern = new RegExp(`^/api${path.replaceAll('*', '[^/]+')}$`);
  return (url: URL) => pattern.test(url.pathname);
}

/** Leaves requests to the API path `path` unanswered, for a loading state. */
export async function stallRequests(page: Page, path: string) {
  await page.route(createApiMatcher(path), () => {});
}

/** Answers requests to the API path `path` with `json`, for an empty or error state. */
export async function stubResponse(
  page: Page,
  path: string,
  json: object,
  status = 200,
) {
  await page.route(createApiMatcher(path), route =>
    route.fulfill({status, json}),
  );
}

export async function failRequests(page: Page, path: string) {
  await stubResponse(
    page,
    path,
    {code: 'internal_server_error', message: '', fieldErrors: {}},
    500,
  );
}
