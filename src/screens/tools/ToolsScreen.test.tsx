import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import blobUtil, {
  files,
  resetFileSystem,
  setTransferHandler,
} from '../../../jest/blobUtilMock';
import {
  createSpaceItem,
  getCurrentRoute,
  mockLibraryApi,
  openTab,
} from '../../../jest/library';
import {setConnected} from '../../../jest/network';
import {renderApp, startApp} from '../../../jest/renderApp';
import {createTestServices} from '../../../jest/services';
import {blobUtilFileStorage} from '../../native/fileStorage/blobUtilFileStorage';

jest.mock('react-native-blob-util', () =>
  require('../../../jest/blobUtilMock'),
);

const tool = createSpaceItem('tool', {title: 'Planner', pageCount: 2});
const LOCAL_PATH = `tools/${tool.id}/Goodstead - Planner.pdf`;

function listStoredPdfs() {
  return [...files.keys()].filter(path => !path.endsWith('.json'));
}

async function openTools() {
  await openTab('Spaces');
  await pressButton(/^Tools/);
}

async function renderTools(state = {}) {
  const services = await renderApp({
    state,
    services: {...createTestServices(), fileStorage: blobUtilFileStorage},
  });
  await openTools();
  return services;
}

async function downloadTool(title = 'Planner') {
  await pressButton(`Download ${title}`);
  await screen.findByText('Downloaded • 2 pages');
}

function createDownloadState() {
  const download = {
    contentId: tool.id,
    title: 'Planner',
    pageCount: 2,
    localPath: LOCAL_PATH,
    mediaVersion: 'version-1',
    downloadedAt: '2027-01-04T09:00:00Z',
  };
  return {downloads: {[tool.id]: download}};
}

beforeEach(() => {
  resetFileSystem();
  setTransferHandler(transfer => transfer.respond(200, 'document'));
  mockLibraryApi([tool]);
});

test('shows the progress of a download', async () => {
  const transferPromise = new Promise(setTransferHandler);
  await renderTools();
  await pressButton('Download Planner');
  const transfer = await transferPromise;

  transfer.reportProgress(40, 100);

  expect(await screen.findByText('Downloading, 40%')).toBeVisible();
  transfer.respond(200, 'document');
  await screen.findByText('Downloaded • 2 pages');
});

test.each([
  ['gets a 404', transfer => transfer.respond(404, 'Not found')],
  ['is cut off', transfer => transfer.interrupt()],
])('a download that %s keeps no file and offers Retry', async (_, handler) => {
  setTransferHandler(handler);
  await renderTools();

  await pressButton('Download Planner');

  await screen.findByRole('button', {name: 'Retry Planner'});
  expect(listStoredPdfs()).toEqual([]);
});

test('Retry completes a failed download', async () => {
  setTransferHandler(transfer => transfer.interrupt());
  await renderTools();
  await pressButton('Download Planner');
  await screen.findByText(/That didn’t download/);
  setTransferHandler(transfer => transfer.respond(200, 'document'));

  await pressButton('Retry Planner');

  expect(await screen.findByText('Downloaded • 2 pages')).toBeVisible();
});

test('a download opens after an iOS update moves the documents directory', async () => {
  const services = await renderTools();
  await downloadTool();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:state')).toContain(tool.id),
  );
  screen.unmount();
  blobUtil.fs.dirs.DocumentDir = '/container-2/Documents';

  await startApp(services);
  await openTools();
  await pressButton('Open Planner');

  expect(
    await screen.findByText(
      encodeURI(`file:///container-2/Documents/user/${LOCAL_PATH}`),
    ),
  ).toBeVisible();
});

test('a title cannot add directories to the file’s path', async () => {
  mockLibraryApi([{...tool, title: '../Eat/drink?'}]);
  await renderTools();

  await downloadTool('../Eat/drink?');

  expect(listStoredPdfs()).toEqual([
    `/container-1/Documents/user/tools/${tool.id}/Goodstead - .. Eat drink.pdf`,
  ]);
});

test('lists a download that has left the catalogue', async () => {
  mockLibraryApi([]);

  await renderTools(createDownloadState());

  expect(
    await screen.findByRole('button', {name: 'Open Planner'}),
  ).toBeVisible();
});

test('a downloaded premium tool opens offline without an entitlement', async () => {
  mockLibraryApi([{...tool, premium: true}]);
  await renderApp({state: createDownloadState()});
  await openTab('Spaces');
  await pressButton('Nutrition');
  await screen.findByText('Planner');
  await setConnected(false);

  await pressButton(/^Planner/);

  expect(await screen.findByText(/Planner\.pdf$/)).toBeVisible();
});

test('a tool that was opened offline downloads on reconnect', async () => {
  await renderApp();
  await openTab('Spaces');
  await pressButton('Nutrition');
  await screen.findByText('Planner');
  await setConnected(false);
  await pressButton(/^Planner/);
  await screen.findByText(/will open by itself when you reconnect/);

  await setConnected(true);

  expect(await screen.findByText(/Planner\.pdf$/)).toBeVisible();
});

test('shares the downloaded file', async () => {
  const {fileSharing} = await renderTools();
  await downloadTool();

  await pressButton('Share Planner');

  await waitFor(() =>
    expect(fileSharing.sharedFiles).toEqual([
      {
        uri: encodeURI(`file:///container-1/Documents/user/${LOCAL_PATH}`),
        name: 'Planner.pdf',
        mimeType: 'application/pdf',
      },
    ]),
  );
});

test('removing a download deletes its file', async () => {
  await renderTools();
  await downloadTool();
  await pressButton('Open Planner');

  await pressButton('Remove');
  await pressButton('Remove from this phone');

  await screen.findByRole('button', {name: 'Download Planner'});
  expect(listStoredPdfs()).toEqual([]);
});

test('a damaged file can be downloaded again', async () => {
  await renderTools(createDownloadState());
  await pressButton('Open Planner');
  fireEvent(await screen.findByText(/\.pdf$/), 'error', new Error('Bad PDF'));

  await pressButton('Download again');

  await screen.findByText(/\.pdf$/);
  expect(listStoredPdfs()).toHaveLength(1);
});

test('a download that the server refuses opens the paywall', async () => {
  apiMock
    .onGet(`/content/${tool.id}`)
    .reply(403, createErrorBody('entitlement_required'));
  await renderTools();

  await pressButton('Download Planner');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Paywall'));
});

describe('after an editor replaces the PDF', () => {
  async function replacePdfWhileOffline() {
    await renderTools();
    await downloadTool();
    await setConnected(false);
    mockLibraryApi([{...tool, pageCount: 3}], {mediaVersion: 'version-2'});
  }

  function readStoredPdf() {
    return files.get(`/container-1/Documents/user/${LOCAL_PATH}`);
  }

  test('the download is updated on reconnect', async () => {
    await replacePdfWhileOffline();
    setTransferHandler(transfer => transfer.respond(200, 'new document'));

    await setConnected(true);

    await screen.findByText('Downloaded • 3 pages');
    expect(readStoredPdf()).toBe('new document');
  });

  test('the old copy opens until the new one is complete', async () => {
    await replacePdfWhileOffline();
    const transferPromise = new Promise(setTransferHandler);
    await setConnected(true);
    await transferPromise;

    await pressButton('Open Planner');

    await screen.findByText(/Planner\.pdf$/);
    expect(readStoredPdf()).toBe('document');
  });
});
