import {expect, type Page} from '@playwright/test';
import {navigateTo} from './app';

/** Chromium's highest playback rate. */
const MAX_PLAYBACK_RATE = 16;

export function getVideoPosition(page: Page) {
  return page.locator('video').evaluate(video => video.currentTime);
}

export async function waitForPlayback(page: Page, positionSec = 0.5) {
  await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(positionSec);
}

export async function speedUpPlayback(page: Page) {
  await waitForPlayback(page);
  await page.locator('video').evaluate((video, playbackRate) => {
    video.playbackRate = playbackRate;
  }, MAX_PLAYBACK_RATE);
}

/** Opens the player on the shortest session of `member`'s week, and returns that session. */
export async function openShortestSession(page: Page, member) {
  const {sessions} = await member.callApi('GET', '/programme');
  const [session] = sessions.toSorted(
    (first, second) => first.content.durationSec - second.content.durationSec,
  );
  await navigateTo(page, 'Player', {
    contentId: session.content.id,
    plannedSessionId: session.id,
  });
  return session;
}

/** Plays the open video, without seeking, until it counts as done, and opens the rating. */
export async function watchUntilDone(page: Page) {
  await speedUpPlayback(page);
  await expect(page.getByText('Session done')).toBeVisible({timeout: 100_000});
  await expect(page.getByText('How hard was it?')).toBeVisible({
    timeout: 40_000,
  });
}

/** Answers the open rating screen and saves it. `painArea` is a label, such as "Knee". */
export async function rateSession(page: Page, {effort, pain, painArea}) {
  await page.getByRole('radio', {name: new RegExp(`^${effort}, `)}).click();
  await page.getByRole('radio', {name: new RegExp(`^${pain} out of`)}).click();
  if (painArea) {
    await page.getByRole('radio', {name: painArea}).click();
  }
  await page.getByRole('button', {name: /^Save/}).click();
}
