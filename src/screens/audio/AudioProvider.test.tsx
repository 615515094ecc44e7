import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import {createContentItem} from '../../../jest/factories';
import {
  createSpaceItem,
  getCurrentRoute,
  mockLibraryApi,
  openTab,
} from '../../../jest/library';
import {setConnected} from '../../../jest/network';
import {navigateTo, renderApp} from '../../../jest/renderApp';
import {
  emitVideoEvent,
  findVideo,
  loadVideo,
  playVideo,
  seekMock,
} from '../../../jest/video';

const episode = createSpaceItem('audio', {title: 'Sleep', spaceId: 'podcasts'});
const otherEpisode = createSpaceItem('audio', {
  title: 'Protein',
  spaceId: 'podcasts',
});
const video = createContentItem();

async function openPodcasts() {
  await renderApp();
  await openTab('Spaces');
  await pressButton('Podcasts');
  await screen.findByText('Sleep');
}

async function startEpisode() {
  await openPodcasts();
  await pressButton('Sleep');
  await loadVideo(90, 'audio');
}

async function getAudioProps() {
  return (await findVideo('audio')).props;
}

beforeEach(() => mockLibraryApi([episode, otherEpisode, video]));

test('plays in the background with lock-screen controls', async () => {
  await startEpisode();

  expect(await getAudioProps()).toMatchObject({
    paused: false,
    playInBackground: true,
    showNotificationControls: true,
    ignoreSilentSwitch: 'ignore',
    source: {metadata: {title: 'Sleep'}},
  });
});

test('progress events update the timeline without rendering the player', async () => {
  await startEpisode();
  const initialProps = await getAudioProps();

  await playVideo(0, 12, 'audio');

  await screen.findByText('0:12 of 1:30');
  expect(await getAudioProps()).toBe(initialProps);
});

test('a pause on the lock screen reaches the mini player', async () => {
  await startEpisode();

  await emitVideoEvent('onPlaybackStateChanged', {isPlaying: false}, 'audio');

  expect(await screen.findByRole('button', {name: 'Play Sleep'})).toBeVisible();
});

test('a resume on the lock screen reaches the mini player', async () => {
  await startEpisode();
  await pressButton('Pause Sleep');
  await screen.findByRole('button', {name: 'Play Sleep'});

  await emitVideoEvent('onPlaybackStateChanged', {isPlaying: true}, 'audio');

  expect(
    await screen.findByRole('button', {name: 'Pause Sleep'}),
  ).toBeVisible();
});

test('an episode resumes where it was closed', async () => {
  await startEpisode();
  await playVideo(0, 12, 'audio');
  await pressButton('Stop and close the player');
  await screen.findByText('2 min left');

  await pressButton('Sleep');

  expect((await getAudioProps()).source.startPosition).toBe(12_000);
});

test('another episode replaces the one that is playing', async () => {
  await startEpisode();

  await pressButton('Protein');

  await screen.findByRole('button', {name: 'Pause Protein'});
  expect((await getAudioProps()).source.uri).toContain(otherEpisode.id);
});

test('a finished episode is marked as played', async () => {
  await startEpisode();

  await emitVideoEvent('onEnd', undefined, 'audio');

  expect(await screen.findByText('Played')).toBeVisible();
});

test('a finished episode plays again from the start', async () => {
  await startEpisode();
  await playVideo(89, 90, 'audio');
  await emitVideoEvent('onEnd', undefined, 'audio');

  await pressButton('Play Sleep');

  expect(seekMock).toHaveBeenLastCalledWith(0);
});

test('the full player shows the transcript', async () => {
  await startEpisode();

  await pressButton('Open the player: Sleep');

  expect(await screen.findByText('Welcome to the podcast.')).toBeVisible();
});

test('starting a video pauses the audio', async () => {
  await startEpisode();

  await navigateTo('Player', {contentId: video.id});

  await waitFor(async () => expect((await getAudioProps()).paused).toBe(true));
});

test('offline, an episode shows the offline message', async () => {
  await openPodcasts();
  await setConnected(false);

  await pressButton('Sleep');

  expect(
    await screen.findByText(
      'You’re offline. Audio needs a connection to play.',
    ),
  ).toBeOnTheScreen();
});

test('an episode that the server refuses opens the paywall', async () => {
  apiMock
    .onGet(`/content/${episode.id}`)
    .reply(403, createErrorBody('entitlement_required'));
  await openPodcasts();

  await pressButton('Sleep');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Paywall'));
});

test('the full player explains an episode that has left the catalogue', async () => {
  await startEpisode();

  await navigateTo('AudioPlayer', {contentId: createSpaceItem('audio').id});

  expect(await screen.findByText('This is no longer available')).toBeVisible();
});

test('the full player skips forward by 10 seconds', async () => {
  await startEpisode();
  await playVideo(0, 12, 'audio');
  await pressButton(/^Open the player/);

  await pressButton('Forward 10 seconds');

  expect(seekMock).toHaveBeenLastCalledWith(22);
});
