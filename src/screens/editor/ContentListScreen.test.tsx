import {fireEvent, screen} from '@testing-library/react-native';
import {apiMock} from '../../../jest/apiMock';
import {createEditorContentRow} from '../../../jest/editorFactories';
import {createUser} from '../../../jest/factories';
import {renderApp} from '../../../jest/renderApp';

async function renderList(...rows) {
  const items = rows.map(row => createEditorContentRow(row));
  apiMock.onGet('/editor/content').reply(200, {items});
  await renderApp({user: createUser({role: 'editor'})});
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
  await renderList(row);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
  await renderList({title: 'Café stretches'}, {title: 'Salsa'});

  fireEvent.changeText(await screen.findByLabelText('Search content'), 'CAFE');

  expect(await screen.findByText('1 of 2 items')).toBeOnTheScreen();
  expect(screen.getByText('Café stretches')).toBeOnTheScreen();
});

test('the status filter finds a published item whose replacement failed', async () => {
  await renderList({title: 'Salsa', pendingMediaStatus: 'failed'}, {});

  fireEvent.press(await screen.findByRole('button', {name: /^Status/}));
  fireEvent.press(await screen.findByRole('radio', {name: 'Failed'}));

  expect(await screen.findByText('1 of 2 items')).toBeOnTheScreen();
  expect(screen.getByText('Salsa')).toBeOnTheScreen();
});

test('the Add new tab opens the form', async () => {
  await renderList();

  fireEvent.press(await screen.findByRole('tab', {name: 'Add new'}));

  expect(await screen.findByText('New content')).toBeOnTheScreen();
});
