import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import {
  createPost,
  mockFirstPage,
  mockPostingStatus,
} from '../../../jest/communityFactories';
import {createAuthSession} from '../../../jest/factories';
import {setConnected} from '../../../jest/network';
import {navigateTo, renderApp, startApp} from '../../../jest/renderApp';

const FIELD_LABEL = 'What would you like to share?';
const TEXT = 'My first walk';
const PHOTO = {
  uri: 'file:///tmp/walk.jpg',
  name: 'walk.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 1000,
};

async function openNewPost() {
  const services = await renderApp();
  await navigateTo('Tabs', {screen: 'Community'});
  await screen.findByText('Be the first to say hello.');
  await pressButton('New post');
  return services;
}

async function writePost(text = TEXT) {
  const services = await openNewPost();
  fireEvent.changeText(await screen.findByLabelText(FIELD_LABEL), text);
  await screen.findByDisplayValue(text);
  return services;
}

async function writePostWithPhoto() {
  const services = await writePost();
  services.filePicker.result = {outcome: 'picked', file: PHOTO};
  await pressButton('Add a photo');
  await screen.findByText('Remove photo');
  return services;
}

function listSentPosts() {
  return apiMock.history.post
    .filter(({url}) => url === '/posts')
    .map(({data}) => JSON.parse(data));
}

async function waitForSentPost(expectedFields) {
  await waitFor(() =>
    expect(listSentPosts()).toEqual([
      {id: expect.any(String), ...expectedFields},
    ]),
  );
}

beforeEach(() => {
  mockFirstPage([]);
  mockPostingStatus();
  apiMock.onPost('/posts').reply(201, createPost({text: TEXT}));
  apiMock.onPost('/auth/refresh').reply(200, createAuthSession());
  apiMock.onPost('/media').reply(201, {key: 'photo-key'});
});

test('the guidelines come before a first post', async () => {
  mockPostingStatus({hasPosted: false});
  await openNewPost();

  await screen.findByText('Be kind');
  await pressButton('I agree');

  expect(await screen.findByLabelText(FIELD_LABEL)).toBeVisible();
});

test('the remaining count appears near the limit, in code points', async () => {
  await writePost('🙂'.repeat(990));

  expect(screen.getByText('10 characters left')).toBeVisible();
});

test('text over the limit is kept and not sent', async () => {
  await writePost('a'.repeat(1002));

  await pressButton('Post');

  expect(screen.getByText(/2 characters too many/)).toBeVisible();
  expect(listSentPosts()).toEqual([]);
});

test('closing asks before discarding the text', async () => {
  await writePost();

  await pressButton('Close');

  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

test('denied photo access is explained and leaves text posting available', async () => {
  const {filePicker} = await writePost();
  filePicker.result = {outcome: 'denied'};

  await pressButton('Add a photo');
  await screen.findByText(/post your words without a photo/);
  await pressButton('Post');

  await waitForSentPost({text: TEXT});
});

test('an oversized photo is refused and the text is kept', async () => {
  const {filePicker} = await writePost();
  filePicker.result = {
    outcome: 'picked',
    file: {...PHOTO, sizeBytes: 25_000_001},
  };

  await pressButton('Add a photo');

  expect(await screen.findByText(/larger than 25 MB/)).toBeVisible();
  expect(screen.getByDisplayValue(TEXT)).toBeVisible();
});

test('a queued photo survives a restart', async () => {
  const services = await writePostWithPhoto();
  await setConnected(false);
  await pressButton('Post');
  await screen.findByText('Sending');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:state')).toContain(TEXT),
  );

  screen.unmount();
  await startApp(services);
  await setConnected(true);

  await waitForSentPost({text: TEXT, imageKey: 'photo-key'});
});

test('the stored copy of a photo is removed once its post is sent', async () => {
  const {fileStorage} = await writePostWithPhoto();

  await pressButton('Post');

  await waitForSentPost({text: TEXT, imageKey: 'photo-key'});
  await waitFor(() => expect(fileStorage.files.size).toBe(0));
});

test.each([
  ['image_unsupported', /isn’t a photo we can use/],
  ['image_corrupt', /damaged or incomplete/],
  ['image_too_many_pixels', /100 megapixels/],
])(
  'a photo refused with %s is explained beside the text',
  async (code, expectedMessage) => {
    apiMock.onPost('/media').reply(422, createErrorBody(code));
    await writePostWithPhoto();

    await pressButton('Post');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByText(TEXT)).toBeVisible();
  },
);

test('choosing another photo reopens the refused post’s text', async () => {
  apiMock.onPost('/media').reply(422, createErrorBody('image_corrupt'));
  await writePostWithPhoto();
  await pressButton('Post');

  await pressButton('Choose another photo');

  await screen.findByText('Add a photo');
  expect(screen.getByDisplayValue(TEXT)).toBeVisible();
});
