import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock} from '../../../jest/apiMock';
import {createReportedItem} from '../../../jest/communityFactories';
import {createUser} from '../../../jest/factories';
import {navigateTo, renderApp} from '../../../jest/renderApp';

function mockQueue(items) {
  apiMock
    .onGet('/moderation/queue')
    .reply(200, {items, totalCount: items.length});
}

async function openQueue(item) {
  mockQueue([item]);
  await renderApp({user: createUser({role: 'coach'})});
  await navigateTo('Tabs', {screen: 'Moderation'});
  await screen.findByText(item.text);
}

test('an item shows its state and its reasons', async () => {
  const reasons = [
    {reason: 'unsafe-advice', count: 2},
    {reason: 'advertising', count: 1},
  ];
  await openQueue(createReportedItem({reasons}));

  expect(screen.getByText('Hidden, 3 reports')).toBeVisible();
  expect(screen.getByText('Unsafe advice (2), Advertising (1)')).toBeVisible();
});

test('a restored post leaves the queue', async () => {
  const item = createReportedItem();
  apiMock.onPost(`/moderation/posts/${item.id}/restore`).reply(204);
  await openQueue(item);

  mockQueue([]);
  await pressButton('Restore');

  expect(await screen.findByText('Nothing has been reported')).toBeVisible();
});

test('a decision that fails is explained and keeps the item', async () => {
  const item = createReportedItem();
  apiMock.onPost(`/moderation/posts/${item.id}/remove`).networkError();
  await openQueue(item);

  await pressButton('Keep hidden');

  await screen.findByText(/We couldn’t connect/);
  expect(screen.getByText(item.text)).toBeVisible();
});

test('hiding a visible comment asks first', async () => {
  await openQueue(createReportedItem({kind: 'comment', status: 'reported'}));

  await pressButton('Hide comment');

  expect(await screen.findByText('Hide this comment?')).toBeVisible();
  expect(apiMock.history.post).toHaveLength(0);
});

test('a coach suspends the author after confirming', async () => {
  const item = createReportedItem();
  apiMock.onPut(`/moderation/suspensions/${item.author.id}`).reply(204);
  await openQueue(item);
  await pressButton('Suspend David O.');

  mockQueue([{...item, isAuthorSuspended: true}]);
  await pressButton('Suspend posting');

  expect(await screen.findByText('Posting suspended')).toBeVisible();
});
