import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock} from '../../../jest/apiMock';
import {createContentItem} from '../../../jest/factories';
import {getCurrentRoute, mockLibraryApi, openTab} from '../../../jest/library';
import {setConnected} from '../../../jest/network';
import {renderApp} from '../../../jest/renderApp';

const video = createContentItem({title: 'Tall and steady'});
const premiumVideo = createContentItem({title: 'Tightrope', premium: true});
const unsafeVideo = createContentItem({
  title: 'Deep lunges',
  contraindications: ['knee'],
});

async function openVideoList(state = {}) {
  await renderApp({state});
  await openTab('Library');
  await pressButton(/^Balance/);
}

function createProgressState(progress) {
  return {programme: {watchProgress: {[video.id]: progress}}};
}

beforeEach(() => mockLibraryApi([video, premiumVideo, unsafeVideo]));

test('hides unsafe videos by default and counts them', async () => {
  await openVideoList();

  await screen.findByText('2 videos • 1 hidden by Safe for me');
  expect(screen.queryByText('Deep lunges')).toBeNull();
});

test('names the condition once the safe filter is off', async () => {
  await openVideoList();

  fireEvent.press(await screen.findByRole('switch'));

  expect(await screen.findByText('Not for your knees')).toBeVisible();
});

test('lists no video while the member’s conditions are unknown', async () => {
  apiMock.onGet('/profile').reply(500);

  await openVideoList();

  await screen.findByText('We couldn’t load the videos');
  expect(screen.queryByText('Deep lunges')).toBeNull();
});

test('clearing the filters leaves the safe filter on', async () => {
  await openVideoList();
  await pressButton('Level: Any level');
  fireEvent.press(await screen.findByRole('radio', {name: 'Active'}));

  await pressButton('Clear filters');

  await screen.findByText('Tall and steady');
  expect(screen.getByRole('switch')).toBeChecked();
});

test('shows the time left in a part-watched video', async () => {
  await openVideoList(
    createProgressState({positionSec: 120, durationSec: 600}),
  );

  expect(await screen.findByText('8 min left')).toBeVisible();
});

test('marks a finished video as watched', async () => {
  await openVideoList(createProgressState({positionSec: 0, isWatched: true}));

  expect(await screen.findByText('Watched')).toBeVisible();
});

test('a free video opens its details', async () => {
  await openVideoList();

  await pressButton(/^Tall and steady/);

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'SessionDetail',
      params: {contentId: video.id},
    }),
  );
});

test('a locked video opens the paywall', async () => {
  await openVideoList();

  await pressButton(/^Tightrope/);

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: {contentId: premiumVideo.id},
    }),
  );
});

test('offline, a locked video shows the offline message and no paywall', async () => {
  await openVideoList();
  await screen.findByText('Tightrope');
  await setConnected(false);

  await pressButton(/^Tightrope/);

  await screen.findByText('You’re offline. Videos need a connection to play.');
  expect(getCurrentRoute().name).toBe('VideoList');
});
