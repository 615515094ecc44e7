import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import {
  createAuthor,
  createComment,
  createPost,
  mockFirstPage,
} from '../../../jest/communityFactories';
import {FakeSocket} from '../../../jest/fakes/FakeSocket';
import {setConnected} from '../../../jest/network';
import {navigateTo, renderApp} from '../../../jest/renderApp';

const post = createPost();
const postPath = `/posts/${post.id}`;

async function openPost(comments = []) {
  apiMock.onGet(postPath).reply(200, post);
  apiMock
    .onGet(`${postPath}/comments`)
    .reply(200, {items: comments, nextCursor: null});
  await renderApp();
  await navigateTo('Post', {postId: post.id});
  await screen.findByText(comments[0]?.text ?? /No comments yet/);
}

async function sendComment(text) {
  fireEvent.changeText(screen.getByLabelText('Write a comment'), text);
  await screen.findByDisplayValue(text);
  await pressButton('Send');
}

test('comments read from the oldest to the newest', async () => {
  await openPost([
    createComment({text: 'Second reply'}),
    createComment({text: 'First reply'}),
  ]);

  const texts = screen.getAllByText(/reply$/).map(({props}) => props.children);

  expect(texts).toEqual(['First reply', 'Second reply']);
});

test('a coach’s comment has a badge', async () => {
  await openPost([
    createComment({author: createAuthor({name: 'Priya S.', isCoach: true})}),
  ]);

  expect(screen.getByText('Coach')).toBeVisible();
});

test('a comment written offline shows as sending', async () => {
  await openPost();
  await setConnected(false);

  await sendComment('Good for you');

  expect(await screen.findByText('Sending')).toBeVisible();
});

test('a post that is hidden while open is replaced by an explanation', async () => {
  await openPost();

  apiMock.onGet(postPath).reply(404, createErrorBody('not_found'));
  FakeSocket.latest.emit('changed', 'feed');

  await screen.findByText('This post is no longer here');
  expect(screen.queryByText(post.text)).toBeNull();
});

test('a refused comment is kept in the feed', async () => {
  mockFirstPage([]);
  apiMock
    .onPost(`${postPath}/comments`)
    .reply(404, createErrorBody('not_found'));
  await openPost();
  await sendComment('Good for you');
  await screen.findByText('Not sent');

  await pressButton('Back');
  await navigateTo('Tabs', {screen: 'Community'});

  await screen.findByText('Your comment wasn’t sent');
  expect(screen.getByText('Good for you')).toBeVisible();
});
