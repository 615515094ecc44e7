import {expect, type Page} from '@playwright/test';
import {createMember} from '../support/accounts';
import {
  expectText,
  failRequests,
  navigateTo,
  openApp,
  pressButton,
  setOffline,
  stallRequests,
  stubResponse,
} from '../support/app';
import {waitForPlayback} from '../support/player';
import type {ScreenScenarios} from './ScreenScenario';

async function signInWithSession(page: Page) {
  const member = await createMember(page);
  const {sessions} = await member.callApi('GET', '/programme');
  await openApp(page, member);
  return {contentId: sessions[0].content.id, plannedSessionId: sessions[0].id};
}

async function openPlayer(page: Page) {
  await navigateTo(page, 'Player', await signInWithSession(page));
  await waitForPlayback(page);
}

async function openLoadingPlayer(page: Page) {
  const params = await signInWithSession(page);
  await stallRequests(page, '/content/*');
  await navigateTo(page, 'Player', params);
  await expect(page.getByLabel('Loading the video')).toBeVisible();
}

export const playerScenarios: ScreenScenarios = {
  playing: openPlayer,
  async 'full-screen'(page) {
    await openPlayer(page);
    await pressButton(page, 'Pause');
    await pressButton(page, 'Full screen');
    await page.setViewportSize({width: 844, height: 390});
    await expect(page.getByText('Exit full screen')).toBeVisible();
  },
  loading: openLoadingPlayer,
  async offline(page) {
    await openLoadingPlayer(page);
    await setOffline(page, true);
    await expect(page.getByText('The video will carry on')).toBeVisible();
  },
  async error(page) {
    const params = await signInWithSession(page);
    await failRequests(page, `/content/${params.contentId}`);
    await navigateTo(page, 'Player', params);
    await expect(page.getByText('The video won’t play.')).toBeVisible();
  },
  async unavailable(page) {
    const params = await signInWithSession(page);
    await stubResponse(page, '/content/*', {code: 'not_found'}, 404);
    await navigateTo(page, 'Player', params);
    await expectText(page, 'This video is no longer available');
  },
  async speed(page) {
    await openPlayer(page);
    await pressButton(page, /Speed/);
    await expect(page.getByText('Slower')).toBeVisible();
  },
  async leaving(page) {
    await openPlayer(page);
    await waitForPlayback(page, 1);
    await pressButton(page, 'Close the player');
    await expect(page.getByText('Yes, something hurts')).toBeVisible();
  },
  async ended(page) {
    await openPlayer(page);
    await page.locator('video').evaluate(video => {
      video.currentTime = video.duration - 1;
    });
    await expectText(page, 'That’s the end of the video');
  },
  async unwell(page) {
    await openPlayer(page);
    await pressButton(page, 'I feel unwell');
    await expect(page.getByText('A cold sweat')).toBeVisible();
  },
  async rating(page) {
    await openPlayer(page);
    await pressButton(page, 'Mark done');
    await page.getByRole('radio', {name: '3, Just right'}).click();
    await page.getByRole('radio', {name: '1 out of 10'}).click();
  },
  async 'rating-stopped-offline'(page) {
    await openPlayer(page);
    await waitForPlayback(page, 1);
    await pressButton(page, 'Close the player');
    await pressButton(page, 'Yes, something hurts');
    await setOffline(page, true);
    await page.getByRole('radio', {name: '8 out of 10'}).click();
    await expectText(page, /when you reconnect/);
  },
  async 'rating-severe-pain'(page) {
    await openPlayer(page);
    await pressButton(page, 'Mark done');
    await page.getByRole('radio', {name: '4, Hard'}).click();
    await page.getByRole('radio', {name: '8 out of 10'}).click();
    await page.getByRole('radio', {name: 'Knee'}).click();
  },
};
