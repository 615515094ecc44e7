import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../jest/accountActions';
import {apiMock} from '../../jest/apiMock';
import {createContentItem} from '../../jest/factories';
import {mockLibraryApi, openTab} from '../../jest/library';
import {renderApp, startApp} from '../../jest/renderApp';

const video = createContentItem();
const LIBRARY_SUBTITLE = '1 video in 16 disciplines';

async function cacheCatalogue() {
  const services = await renderApp();
  await openTab('Library');
  await screen.findByText(LIBRARY_SUBTITLE);
  return services;
}

async function restartInLibrary(services) {
  screen.unmount();
  await startApp(services);
  await openTab('Library');
}

beforeEach(() => mockLibraryApi([video]));

test('the catalogue stays out of AsyncStorage', async () => {
  await cacheCatalogue();

  await waitFor(async () =>
    expect(await AsyncStorage.getItem('queries')).toContain('birthYear'),
  );
  expect(await AsyncStorage.getItem('queries')).not.toContain(video.id);
});

test('an unchanged catalogue is not written again', async () => {
  const services = await cacheCatalogue();
  const writeText = jest.spyOn(services.fileStorage, 'writeText');
  apiMock.onGet('/content').reply(500);
  await restartInLibrary(services);
  await screen.findByText(/We couldn’t refresh/);
  mockLibraryApi([video]);

  await pressButton('Retry');

  await waitFor(() =>
    expect(screen.queryAllByText(/We couldn’t refresh/).length).toBe(0),
  );
  expect(writeText).not.toHaveBeenCalled();
});

test.each([
  ['a timeout', request => request.timeout()],
  ['a 5xx', request => request.reply(503)],
])('after %s the cached catalogue is shown with Retry', async (_, fail) => {
  const services = await cacheCatalogue();
  fail(apiMock.onGet('/content'));

  await restartInLibrary(services);

  await screen.findByRole('button', {name: 'Retry'});
  expect(screen.getByText(LIBRARY_SUBTITLE)).toBeVisible();
});

test('a truncated file is replaced by a fresh catalogue', async () => {
  const services = await cacheCatalogue();
  const {files} = services.fileStorage;
  files.set('catalogue.json', files.get('catalogue.json').slice(0, 100));

  await restartInLibrary(services);

  await screen.findByText(LIBRARY_SUBTITLE);
  expect(files.get('catalogue.json')).toContain(video.publishedAt);
});
