import {waitFor} from '@testing-library/react-native';
import {navigationRef} from '../src/navigation/navigators';
import {apiMock, getRequestBodies} from './apiMock';
import {createContentItem} from './factories';
import {navigateTo, renderApp} from './renderApp';
import {loadVideo} from './video';

export const DURATION_SEC = 100;
export const PLANNED_SESSION_ID = 'planned-1';
export const COMPLETION_PATH = `/sessions/${PLANNED_SESSION_ID}/complete`;
export const content = createContentItem({durationSec: DURATION_SEC});

const CAPTIONS = [
  'WEBVTT',
  '00:00.000 --> 00:10.000\nStand tall.',
  '00:10.000 --> 00:20.000\nLift one heel.',
].join('\n\n');

/** Answers the player's requests. Each detail response has a new signature: token-1, token-2... */
export function mockPlayerApi() {
  let signatureCount = 0;
  apiMock.onGet(`/content/${content.id}`).reply(() => [
    200,
    {
      ...content,
      captions: CAPTIONS,
      mediaKey: `/media/token-${++signatureCount}/index.m3u8`,
    },
  ]);
  apiMock
    .onPost(/^\/(session-logs|sessions\/.+|unwell-reports)$/)
    .reply(request => [200, JSON.parse(request.data)]);
}

export async function navigateToPlayer() {
  await navigateTo('Player', {
    contentId: content.id,
    plannedSessionId: PLANNED_SESSION_ID,
  });
}

export async function openLoadedPlayer() {
  await navigateToPlayer();
  await loadVideo(DURATION_SEC);
}

export async function renderPlayer() {
  const services = await renderApp();
  await openLoadedPlayer();
  return services;
}

export async function waitForPosts(path, expectedBodies) {
  await waitFor(() =>
    expect(getRequestBodies('post', path)).toMatchObject(expectedBodies),
  );
}

export async function waitForRoute(name) {
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));
}
