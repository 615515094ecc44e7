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

/** Ignores the hidden screens that stay mounted below the current one. */
export async function expectText(page: Page, text: string | RegExp) {
  await expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
}

export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
}

/** Leaves GET requests to the API path `path` unanswered, for a loading state. */
export async function stallRequests(page: Page, path: string) {
  await page.route(
    url => url.pathname === `/api${path}`,
    () => {},
  );
}

/** Answers requests to the API path `path` with `json`, for an empty or error state. */
export async function stubResponse(
  page: Page,
  path: string,
  json: object,
  status = 200,
) {
  await page.route(
    url => url.pathname === `/api${path}`,
    route => route.fulfill({status, json}),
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
