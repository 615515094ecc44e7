import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import {
  createSpaceItem,
  getCurrentRoute,
  mockLibraryApi,
  openTab,
} from '../../../jest/library';
import {setConnected} from '../../../jest/network';
import {renderApp} from '../../../jest/renderApp';

const HEALTH_NOTICE = /health guidance, not a diagnosis/;
const article = createSpaceItem('article', {title: 'Strong bones'});

async function openSpace(name) {
  await renderApp();
  await openTab('Spaces');
  await pressButton(name);
}

test('groups a space’s items by kind', async () => {
  mockLibraryApi(
    ['tool', 'article', 'audio', 'video'].map(kind =>
      createSpaceItem(kind, {title: `The ${kind}`}),
    ),
  );

  await openSpace('Nutrition');

  const texts = await screen.findAllByText(
    /^(The \w+|Watch|Listen|Read|Download and print)$/,
  );
  expect(texts.map(text => text.props.children)).toEqual([
    'Watch',
    'The video',
    'Listen',
    'The audio',
    'Read',
    'The article',
    'Download and print',
    'The tool',
  ]);
});

test.each([
  ['Health', 1],
  ['Therapy', 1],
  ['Nutrition', 0],
])('%s shows %d health notices', async (name, expectedCount) => {
  mockLibraryApi([]);

  await openSpace(name);

  await screen.findByText('Nothing here just yet');
  expect(screen.queryAllByText(HEALTH_NOTICE)).toHaveLength(expectedCount);
});

test('an article shows its headings', async () => {
  mockLibraryApi([article]);
  await openSpace('Nutrition');

  await pressButton(/^Strong bones/);

  expect(await screen.findByRole('heading', {name: 'Calcium'})).toBeVisible();
});

test('an article that was opened offline loads on reconnect', async () => {
  mockLibraryApi([article]);
  await openSpace('Nutrition');
  await screen.findByText('Strong bones');
  await setConnected(false);
  await pressButton(/^Strong bones/);
  await screen.findByText('This will load by itself when you reconnect.');

  await setConnected(true);

  expect(await screen.findByText('Milk')).toBeVisible();
});

test('an article that the server refuses opens the paywall', async () => {
  mockLibraryApi([article]);
  apiMock
    .onGet(`/content/${article.id}`)
    .reply(403, createErrorBody('entitlement_required'));
  await openSpace('Nutrition');

  await pressButton(/^Strong bones/);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Paywall'));
});
