import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock} from '../../../jest/apiMock';
import {
  createAuthor,
  createPost,
  mockFirstPage,
  mockPostingStatus,
} from '../../../jest/communityFactories';
import {createUser} from '../../../jest/factories';
import {FakeSocket} from '../../../jest/fakes/FakeSocket';
import {navigateTo, renderApp} from '../../../jest/renderApp';

const user = createUser();
const post = createPost({likeCount: 2});
const olderPost = createPost({
  text: 'An older post',
  createdAt: '2027-01-01T09:00:00+00:00',
});

async function openFeed(posts = [post], nextCursor: string | null = null) {
  mockFirstPage(posts, nextCursor);
  await renderApp({user});
  await navigateTo('Tabs', {screen: 'Community'});
}

async function openFeedWithTwoPages() {
  apiMock
    .onGet('/posts', {params: {cursor: 'page-2'}})
    .reply(200, {items: [olderPost], nextCursor: null});
  await openFeed([post], 'page-2');
  fireEvent(await screen.findByText(post.text), 'endReached');
  await screen.findByText(olderPost.text);
}

function listFeedRequests() {
  return apiMock.history.get.filter(({url}) => url === '/posts');
}

async function waitForPostToDisappear() {
  await waitFor(() => expect(screen.queryAllByText(post.text).length).toBe(0));
}

beforeEach(() => mockPostingStatus());

test('an empty feed invites the first post', async () => {
  await openFeed([]);

  expect(await screen.findByText('Be the first to say hello.')).toBeVisible();
});

test('a deleted author is shown as a former member', async () => {
  await openFeed([createPost({author: null})]);

  expect(await screen.findByText('Former member')).toBeVisible();
});

test('a new post waits behind a button', async () => {
  await openFeed();
  await screen.findByText(post.text);

  mockFirstPage([createPost({text: 'Just arrived'}), post]);
  FakeSocket.latest.emit('changed', 'feed');

  await screen.findByText('Show new posts');
  expect(screen.queryByText('Just arrived')).toBeNull();
  await pressButton('Show new posts');
  expect(await screen.findByText('Just arrived')).toBeVisible();
});

test('a live update refetches only the first page', async () => {
  await openFeedWithTwoPages();
  apiMock.resetHistory();

  mockFirstPage([{...post, likeCount: 3}], 'page-2');
  FakeSocket.latest.emit('changed', 'feed');

  await screen.findByText('3 likes');
  expect(listFeedRequests()).toHaveLength(1);
  expect(screen.getByText(olderPost.text)).toBeVisible();
});

test('only the first page is stored for offline use', async () => {
  await openFeedWithTwoPages();

  await waitFor(
    async () =>
      expect(await AsyncStorage.getItem('queries')).toContain(post.text),
    {timeout: 5000},
  );
  expect(await AsyncStorage.getItem('queries')).not.toContain(olderPost.text);
});

test('an older page that fails to load can be retried', async () => {
  const secondPageRequest = {params: {cursor: 'page-2'}};
  apiMock.onGet('/posts', secondPageRequest).reply(500);
  await openFeed([post], 'page-2');
  fireEvent(await screen.findByText(post.text), 'endReached');
  await screen.findByRole('button', {name: 'Retry'});

  apiMock
    .onGet('/posts', secondPageRequest)
    .reply(200, {items: [olderPost], nextCursor: null});
  await pressButton('Retry');

  expect(await screen.findByText(olderPost.text)).toBeVisible();
});

test('a like shows at once, and then takes the server’s count', async () => {
  let sendResponse;
  const response = new Promise(resolve => (sendResponse = resolve));
  apiMock.onPut(`/posts/${post.id}/like`).reply(() => response);
  await openFeed();

  await pressButton(/^2 likes/);

  expect(await screen.findByText('3 likes')).toBeVisible();
  sendResponse([200, {...post, isLiked: true, likeCount: 5}]);
  expect(await screen.findByText('5 likes')).toBeVisible();
});

test('a like that fails is undone and explained', async () => {
  apiMock.onPut(`/posts/${post.id}/like`).networkError();
  await openFeed();

  await pressButton(/^2 likes/);

  await screen.findByText(/We couldn’t connect/);
  expect(await screen.findByText('2 likes')).toBeVisible();
});

test('a report needs a reason', async () => {
  await openFeed();

  await pressButton('Report post by David O.');
  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason first.')).toBeVisible();
});

test('a reported post leaves the feed', async () => {
  apiMock
    .onPost(`/posts/${post.id}/report`, {reason: 'advertising'})
    .reply(204);
  await openFeed();
  await pressButton('Report post by David O.');
  fireEvent.press(await screen.findByRole('radio', {name: 'Advertising'}));
  await screen.findByRole('radio', {name: 'Advertising', checked: true});

  apiMock.onGet('/posts', {params: {cursor: undefined}}).networkError();
  await pressButton('Send report');

  await waitForPostToDisappear();
});

test('a member deletes their own post after confirming', async () => {
  apiMock.onDelete(`/posts/${post.id}`).reply(204);
  await openFeed([{...post, author: createAuthor({id: user.id})}]);
  await pressButton('Delete your post');

  mockFirstPage([]);
  await pressButton('Delete post');

  await waitForPostToDisappear();
});

test('an author is told that their post is hidden', async () => {
  await openFeed([
    {...post, author: createAuthor({id: user.id}), status: 'hidden'},
  ]);

  expect(await screen.findByText(/only you can see it/)).toBeVisible();
});

test('a suspended member is told why they cannot post', async () => {
  mockPostingStatus({isSuspended: true});
  await openFeed();

  await screen.findByText(/Your posting is paused/);
  expect(screen.queryByRole('button', {name: 'New post'})).toBeNull();
});
