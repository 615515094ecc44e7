import {expect, type Page} from '@playwright/test';
import {randomBytes, randomUUID} from 'node:crypto';
import testAccounts from '../../dev/testAccounts.json';

/** Seeded accounts are shared by parallel tests: a test that changes data creates its own member. */
export const seededAccounts = testAccounts.accounts;

const DEFAULT_PROFILE = {
  birthYear: 1958,
  level: 'beginner',
  conditions: ['knee'],
  goals: ['better-balance'],
  availableDays: [1, 3, 5],
  sessionMinutes: 20,
  timeZone: 'Europe/London',
  healthConsent: true,
};

/** Returns an address in the IPv6 documentation range. */
function createRandomIpAddress() {
  const groups = Array.from({length: 4}, () => randomBytes(2).toString('hex'));
  return `2001:db8::${groups.join(':')}`;
}

function createApiCaller(page: Page, accessToken?: string) {
  const headers = {
    // The server limits registrations per IP address, and a run exceeds one address's limit.
    'X-Forwarded-For': createRandomIpAddress(),
    ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
  };
  return async (method: string, path: string, data?: object) => {
    const response = await page.request.fetch(`/api${path}`, {
      method,
      data,
      headers,
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  };
}

/** Returns the user with `callApi`, which sends requests as that user. */
export async function signInToApi(page: Page, {email}: {email: string}) {
  const {user, accessToken} = await createApiCaller(page)(
    'POST',
    '/auth/login',
    {email, password: testAccounts.password},
  );
  return {...user, callApi: createApiCaller(page, accessToken)};
}

/** Registers a member through the API. A null `profile` leaves onboarding incomplete. */
export async function createMember(
  page: Page,
  {displayName = 'Ann Lee', profile = {}} = {},
) {
  const {user, accessToken} = await createApiCaller(page)(
    'POST',
    '/auth/register',
    {
      displayName,
      email: `${randomUUID().slice(0, 8)}@example.com`,
      password: testAccounts.password,
      termsAccepted: true,
    },
  );
  const callApi = createApiCaller(page, accessToken);
  if (profile) {
    await callApi('PUT', '/profile', {...DEFAULT_PROFILE, ...profile});
  }
  return {...user, callApi};
}
