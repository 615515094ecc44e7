import {act, fireEvent, screen} from '@testing-library/react-native';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import {createEditorContentPage} from '../../../jest/editorFactories';
import {createUser} from '../../../jest/factories';
import {setConnected} from '../../../jest/network';
import {renderApp} from '../../../jest/renderApp';
import {NO_FILTERS} from './contentList';

jest.useFakeTimers();

const FIRST_PAGE = createEditorContentPage([{title: 'Salsa'}], {
  nextCursor: 'second',
  totalCount: 30,
});

function onListRequest(params = {}) {
  return apiMock.onGet('/editor/content', {
    params: {...NO_FILTERS, cursor: undefined, ...params},
  });
}

function createMatches(title, overrides = {}) {
  return createEditorContentPage([{title}], {totalCount: 30, ...overrides});
}

async function renderList(page = FIRST_PAGE) {
  onListRequest().reply(200, page);
  await renderApp({user: createUser({role: 'editor'})});
}

async function searchFor(text) {
  await screen.findByText('Salsa');
  fireEvent.changeText(screen.getByLabelText('Search content'), text);
}

test.each([
  ['Draft', {status: 'draft'}],
  ['Processing', {status: 'draft', pendingMediaStatus: 'processing'}],
  ['Failed', {pendingMediaStatus: 'failed'}],
  ['Scheduled for 14 Jan 2099', {publishedAt: '2099-01-14T12:00:00'}],
  ['Published', {}],
  ['Archived', {status: 'archived'}],
  ['No captions', {hasCaptions: false}],
  ['No transcript', {kind: 'audio', hasTranscript: false}],
])('a row shows the badge "%s"', async (expectedLabel, row) => {
  await renderList(createEditorContentPage([row]));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('the subtitle counts the items of every page', async () => {
  await renderList();

  expect(await screen.findByText('30 items')).toBeOnTheScreen();
});

test('Show more appends the next page', async () => {
  onListRequest({cursor: 'second'}).reply(200, createMatches('Tango'));
  await renderList();

  fireEvent.press(await screen.findByRole('button', {name: 'Show more'}));

  expect(await screen.findByText('Tango')).toBeOnTheScreen();
  expect(screen.getByText('Salsa')).toBeOnTheScreen();
});

test('a search lists and counts the matches', async () => {
  onListRequest({search: 'tan'}).reply(200, createMatches('Tango'));
  await renderList();

  await searchFor(' tan ');

  expect(await screen.findByText('1 of 30 items')).toBeOnTheScreen();
  expect(screen.getByText('Tango')).toBeOnTheScreen();
});

test('the match count is a lower bound while pages remain', async () => {
  const page = createMatches('Tango', {nextCursor: 'second'});
  onListRequest({search: 'tan'}).reply(200, page);
  await renderList();

  await searchFor('tan');

  expect(await screen.findByText('More than 1 of 30 items')).toBeOnTheScreen();
});

test('the previous rows stay while a search loads', async () => {
  onListRequest({search: 'tan'}).reply(() => new Promise(() => {}));
  await renderList();

  await searchFor('tan');

  expect(await screen.findByText('Searching…')).toBeOnTheScreen();
  expect(screen.getByText('Salsa')).toBeOnTheScreen();
});

test('a failed search keeps its text', async () => {
  onListRequest({search: 'tan'}).reply(500);
  await renderList();

  await searchFor('tan');

  await screen.findByText('We couldn’t load the content');
  expect(screen.getByLabelText('Search content')).toHaveDisplayValue('tan');
});

test('a search that the server refuses matches nothing', async () => {
  const body = createErrorBody('validation_failed');
  onListRequest({search: 'a\0'}).reply(422, body);
  await renderList();

  await searchFor('a\0');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('a search made offline does not show the previous rows', async () => {
  await renderList();
  await screen.findByText('Salsa');
  await setConnected(false);

  await searchFor('tan');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('Salsa')).toBeNull();
});

test.each([
  ['Status', 'Failed', {status: 'failed'}],
  ['Type', 'Audio', {kind: 'audio'}],
])('the %s filter lists the matches', async (filter, option, params) => {
  onListRequest(params).reply(200, createMatches('Tango'));
  await renderList();

  fireEvent.press(
    await screen.findByRole('button', {name: new RegExp(`^${filter}`)}),
  );
  fireEvent.press(await screen.findByRole('radio', {name: option}));

  expect(await screen.findByText('Tango')).toBeOnTheScreen();
});

test('the list is polled while an unlisted item is processing', async () => {
  await renderList({...FIRST_PAGE, hasProcessingMedia: true});
  await screen.findByText('Salsa');
  onListRequest().reply(200, createMatches('Tango'));

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(await screen.findByText('Tango')).toBeOnTheScreen();
});

test('the Add new tab opens the form', async () => {
  await renderList();

  fireEvent.press(await screen.findByRole('tab', {name: 'Add new'}));

  expect(await screen.findByText('New content')).toBeOnTheScreen();
});
