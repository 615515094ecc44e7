import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {CanceledError} from 'axios';
import dayjs from 'dayjs';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import {
  createEditorContent,
  createEditorContentPage,
  createMediaAsset,
} from '../../../jest/editorFactories';
import {createAuthSession, createUser} from '../../../jest/factories';
import {FakeSocket} from '../../../jest/fakes/FakeSocket';
import {setConnected} from '../../../jest/network';
import {navigateTo, renderApp} from '../../../jest/renderApp';
import {findVideo} from '../../../jest/video';

const ITEM_PATH = /^\/editor\/content\/.+/;
const LARGE_TEXT_PREFERENCES = {
  textScale: 'large',
  appearance: 'light',
  themeName: 'blue',
};
const FILE = {
  uri: 'file:///salsa.mp4',
  name: 'salsa.mp4',
  mimeType: 'video/mp4',
  sizeBytes: 20_000_000,
};

async function openForm(item?, state = {}) {
  apiMock.onPost('/auth/refresh').reply(200, createAuthSession());
  apiMock.onGet('/editor/content').reply(200, createEditorContentPage([]));
  apiMock.onGet(ITEM_PATH).reply(200, item);
  apiMock.onPut(ITEM_PATH).reply(({data}) => [200, JSON.parse(data)]);
  const services = await renderApp({user: createUser({role: 'editor'}), state});
  services.filePicker.result = {outcome: 'picked', file: FILE};
  await navigateTo('ContentForm', item && {contentId: item.id});
  await screen.findByLabelText('Title');
  return services;
}

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

async function enterText(label, text) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function waitForSave(requestCount = 1) {
  await waitFor(() => expect(apiMock.history.put).toHaveLength(requestCount));
  return JSON.parse(apiMock.history.put[requestCount - 1].data);
}

/** Leaves uploads unanswered until they are aborted. */
function stallUploads() {
  apiMock
    .onPost('/media')
    .reply(
      ({signal}) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(new CanceledError())),
        ),
    );
}

test('at large text, the type is chosen in a sheet', async () => {
  await openForm(undefined, {preferences: LARGE_TEXT_PREFERENCES});

  await pressControl('Type: Video');
  await pressControl('Audio', 'radio');

  await expectText('Choose a recording');
});

test('a pasted title is saved without line breaks', async () => {
  await openForm();
  await enterText('Title', 'First steps\nin salsa');

  await pressControl('Save draft');

  expect((await waitForSave()).title).toBe('First steps in salsa');
});

describe('uploading', () => {
  test('progress is shown, and the request has no timeout', async () => {
    stallUploads();
    await openForm();
    await pressControl(/^Choose a video/);
    await expectText('Uploading 0%');
    const request = apiMock.history.post.at(-1);

    await act(async () => request.onUploadProgress({progress: 0.64}));

    await expectText('12 of 20 MB');
    expect(request.timeout).toBe(0);
  });

  test('Cancel aborts the request', async () => {
    stallUploads();
    await openForm();
    await pressControl(/^Choose a video/);

    await pressControl('Cancel upload of salsa.mp4');

    await expectText('Choose a video');
    expect(apiMock.history.post.at(-1).signal.aborted).toBe(true);
  });

  test('Retry sends the file again after a network error', async () => {
    apiMock.onPost('/media').networkErrorOnce();
    apiMock.onPost('/media').reply(201, createMediaAsset());
    await openForm();
    await pressControl(/^Choose a video/);

    await pressControl('Retry');

    await expectText('Ready • 10 min');
  });

  test('changing the type discards a failed upload', async () => {
    apiMock.onPost('/media').networkError();
    await openForm();
    await pressControl(/^Choose a video/);
    await expectText('Not uploaded');

    await pressControl('Audio', 'radio');

    await expectText('Choose a recording');
  });

  test('an oversized file is refused without a request', async () => {
    const {filePicker} = await openForm();
    filePicker.result.file = {...FILE, sizeBytes: 8_000_000_001};

    await pressControl(/^Choose a video/);

    await expectText(/larger than 8 GB/);
    expect(apiMock.history.post).toEqual([]);
  });

  test('an upload starts with a fresh access token', async () => {
    apiMock.onPost('/media').reply(201, createMediaAsset());
    await openForm();

    await pressControl(/^Choose a video/);

    await expectText('Ready • 10 min');
    const urls = apiMock.history.post.map(({url}) => url);
    expect(urls).toEqual(['/auth/refresh', '/media']);
  });

  test('Publish is disabled until processing finishes', async () => {
    const asset = createMediaAsset();
    apiMock.onPost('/media').reply(201, {...asset, status: 'processing'});
    apiMock.onGet(`/media/${asset.key}`).reply(200, asset);
    await openForm();
    await pressControl(/^Choose a video/);
    await expectText('You can publish when processing finishes.');
    expect(screen.getByRole('button', {name: 'Publish'})).toBeDisabled();

    await act(async () => FakeSocket.latest.emit('changed', 'editorContent'));

    await expectText('Ready • 10 min');
    expect(screen.getByRole('button', {name: 'Publish'})).toBeEnabled();
  });

  test('a processing failure gives its reason', async () => {
    const pendingMedia = createMediaAsset({
      status: 'failed',
      errorCode: 'media_truncated',
    });

    await openForm(createEditorContent({pendingMedia}));

    await expectText(/This file stops before the end/);
  });

  test('converted captions are saved with the item', async () => {
    const captions = 'WEBVTT\n\n00:00.000 --> 00:01.000\nSit tall.\n';
    apiMock.onPost('/media/captions').reply(200, {captions});
    const {filePicker} = await openForm(createEditorContent());
    filePicker.result.file = {...FILE, sizeBytes: 100};
    await pressControl(/^Add captions/);
    await expectText('1 caption');

    await pressControl('Save changes');

    expect((await waitForSave()).captions).toBe(captions);
  });
});

describe('saving', () => {
  test('a blank title is refused without a request', async () => {
    await openForm();

    await pressControl('Save draft');

    await expectText('Enter a title.');
    expect(apiMock.history.put).toEqual([]);
  });

  test('a saved draft closes the form without asking', async () => {
    await openForm();
    await enterText('Title', 'Salsa');

    await pressControl('Save draft');

    await expectText('Nothing here yet');
    expect(await waitForSave()).toMatchObject({status: 'draft', version: 0});
  });

  test('values of another kind are not saved', async () => {
    await openForm();
    await enterText('Title', 'Salsa');
    await pressControl(/^Discipline:/);
    await pressControl('Yoga', 'radio');
    await pressControl('Article', 'radio');

    await pressControl('Save draft');

    expect((await waitForSave()).disciplineId).toBeNull();
  });

  test('the beginner special is saved as free', async () => {
    await openForm(createEditorContent({premium: true}));
    await pressControl(/^Discipline:/);
    await pressControl('Beginner special', 'radio');

    await pressControl('Save changes');

    expect((await waitForSave()).premium).toBe(false);
  });

  test('a chosen date schedules the item for its local midnight', async () => {
    const day = dayjs().startOf('month').add(1, 'month');
    await openForm(createEditorContent({status: 'draft', publishedAt: null}));
    await pressControl(/^Publish date:/);
    await pressControl('Next month');
    await pressControl(day.format('dddd D MMMM YYYY'), 'radio');

    await pressControl('Schedule');

    expect((await waitForSave()).publishedAt).toBe(day.toISOString());
  });

  test('a rule that the server reports is shown at its field', async () => {
    await openForm(createEditorContent({status: 'draft'}));
    const fieldErrors = {noFloorWorkConfirmed: ['must be confirmed']};
    apiMock
      .onPut(ITEM_PATH)
      .reply(422, {...createErrorBody('validation_failed'), fieldErrors});

    await pressControl('Publish');

    await expectText('Only videos without floor work can be published.');
    await expectText('Please check: Safety check.');
  });

  test('a failed save keeps the typed text', async () => {
    await openForm();
    apiMock.onPut(ITEM_PATH).networkError();
    await enterText('Title', 'Salsa');

    await pressControl('Save draft');

    await expectText(/We couldn’t connect/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Salsa');
  });

  test('saving is disabled offline', async () => {
    await openForm(createEditorContent());

    await setConnected(false);

    await expectText('You can save when you’re back online.');
    expect(screen.getByRole('button', {name: 'Save changes'})).toBeDisabled();
  });

  test('archiving asks first', async () => {
    await openForm(createEditorContent());
    await pressControl('Archive');

    await pressControl('Yes, archive it');

    expect((await waitForSave()).status).toBe('archived');
  });

  test('closing with unsaved changes asks first', async () => {
    await openForm();
    await enterText('Title', 'Salsa');

    await pressControl('Close');

    await expectText('Leave without saving?');
  });
});

describe('the safety check', () => {
  test('changing the contraindications clears their confirmation', async () => {
    await openForm(createEditorContent());
    await pressControl(/^Not suitable for:/);
    await pressControl('Knee', 'checkbox');
    await pressControl('Done');

    expect(
      screen.getByRole('checkbox', {name: /except knees/}),
    ).not.toBeChecked();
  });

  test('replacing the video clears both confirmations', async () => {
    apiMock
      .onPost('/media')
      .reply(201, createMediaAsset({fileName: 'new.mp4'}));
    await openForm(createEditorContent());

    await pressControl('Replace: Video');

    await expectText('new.mp4');
    expect(screen.getAllByRole('checkbox', {checked: false})).toHaveLength(2);
  });
});

describe('a save by another editor', () => {
  async function causeConflict() {
    const item = createEditorContent();
    await openForm(item);
    apiMock.onGet(ITEM_PATH).reply(200, {...item, title: 'Theirs', version: 4});
    apiMock.onPut(ITEM_PATH).reply(409, createErrorBody('edit_conflict'));
    await enterText('Title', 'Mine');
    await pressControl('Save changes');
  }

  test('can be loaded', async () => {
    await causeConflict();

    await pressControl('Load the newer version');

    expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
  });

  test('can be replaced on request', async () => {
    await causeConflict();

    await pressControl('Replace it with mine');

    expect(await waitForSave(2)).toMatchObject({title: 'Mine', version: 4});
  });
});

describe('the preview', () => {
  test('renders unsaved article text', async () => {
    await openForm();
    await pressControl('Article', 'radio');
    await enterText('Article text', '## Drink up');

    await pressControl('Preview as a member');

    expect(
      await screen.findByRole('heading', {name: 'Drink up'}),
    ).toBeOnTheScreen();
  });

  test('plays the ready video while its replacement is processing', async () => {
    const pendingMedia = createMediaAsset({status: 'processing', url: null});
    const item = createEditorContent({pendingMedia});
    apiMock.onGet(`/media/${item.media.key}`).reply(200, item.media);
    await openForm(item);
    await pressControl('Preview as a member');

    await pressControl('Play');

    expect((await findVideo()).props).toMatchObject({
      paused: false,
      source: {uri: `https://api.example.test${item.media.url}`},
    });
  });
});

test('a second save is ignored while the first is pending', async () => {
  const item = createEditorContent({status: 'draft'});
  let sendResponse;
  const response = new Promise(resolve => (sendResponse = resolve));
  await openForm(item);
  apiMock.onPut(ITEM_PATH).reply(() => response);
  await pressControl('Publish');
  await waitForSave();

  await pressControl('Save draft');
  sendResponse([200, {...item, status: 'published'}]);

  await expectText('Published. Members can see it now.');
  expect(apiMock.history.put).toHaveLength(1);
});
