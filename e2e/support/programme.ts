import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

const DAY_MS = 24 * 60 * 60 * 1000;

export async function getSessions(member) {
  return (await member.callApi('GET', '/programme')).sessions;
}

/** Records `session` as done through the API. `fields` are those of the log, such as `pain`. */
export async function completeSession(member, session, fields = {}) {
  await member.callApi('POST', `/sessions/${session.id}/complete`, {
    id: randomUUID(),
    completedAt: new Date().toISOString(),
    ...fields,
  });
}

/** Raises a flag for knee pain that was felt on an earlier day, in any time zone. */
export async function reportEarlierKneePain(member) {
  const [session] = await getSessions(member);
  await completeSession(member, session, {
    completedAt: new Date(Date.now() - 1.1 * DAY_MS).toISOString(),
    pain: 8,
    painArea: 'knee',
  });
}

/** The rows of the Programme screen. */
export function getSessionRows(page: Page) {
  return page.getByRole('button', {name: /^Session \d/});
}
