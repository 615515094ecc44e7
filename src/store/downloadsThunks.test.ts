import {apiMock, createErrorBody} from '../../jest/apiMock';
import {createAuthSession} from '../../jest/factories';
import {createSpaceItem, mockLibraryApi} from '../../jest/library';
import {createTestServices} from '../../jest/services';
import {createRuntime} from '../runtime';
import {signOut, startAuthSession} from './authSessionThunks';
import {downloadAdded} from './downloadsSlice';
import {downloadTool, refreshDownload, removeDownload} from './downloadsThunks';

const tool = createSpaceItem('tool');

async function signIn() {
  mockLibraryApi([tool]);
  const services = createTestServices();
  const {store} = createRuntime(services);
  await store.dispatch(startAuthSession(createAuthSession()));
  return {store, fileStorage: services.fileStorage};
}

test('signing out removes the downloads', async () => {
  const {store, fileStorage} = await signIn();
  await store.dispatch(downloadTool(tool.id, jest.fn()));

  await store.dispatch(signOut());

  expect(store.getState().downloads).toEqual({});
  expect(fileStorage.files.size).toBe(0);
});

test('a download that ends after signing out is discarded', async () => {
  const {store, fileStorage} = await signIn();
  fileStorage.download = async (url, path) => {
    await store.dispatch(signOut());
    fileStorage.files.set(path, url);
  };

  const download = store.dispatch(downloadTool(tool.id, jest.fn()));

  await expect(download).rejects.toMatchObject({code: 'cancelled'});
  expect(store.getState().downloads).toEqual({});
  expect(fileStorage.files.size).toBe(0);
});

describe('refreshDownload', () => {
  async function signInWithDownload() {
    const {store, fileStorage} = await signIn();
    await store.dispatch(downloadTool(tool.id, jest.fn()));
    return {store, fileStorage, download: store.getState().downloads[tool.id]};
  }

  test('transfers nothing if mediaVersion is unchanged', async () => {
    const {store, fileStorage} = await signInWithDownload();
    const downloadSpy = jest.spyOn(fileStorage, 'download');

    await store.dispatch(refreshDownload(tool.id));

    expect(downloadSpy).not.toHaveBeenCalled();
  });

  test('updates a download that was stored without mediaVersion', async () => {
    const {store, download} = await signInWithDownload();
    store.dispatch(downloadAdded({...download, mediaVersion: undefined}));

    await store.dispatch(refreshDownload(tool.id));

    expect(store.getState().downloads[tool.id].mediaVersion).toBe('version-1');
  });

  test('removes the old file of a renamed tool', async () => {
    const {store, fileStorage} = await signInWithDownload();
    mockLibraryApi([{...tool, title: 'Diary'}], {mediaVersion: 'version-2'});

    await store.dispatch(refreshDownload(tool.id));

    expect([...fileStorage.files.keys()]).toEqual([
      `tools/${tool.id}/Goodstead - Diary.pdf`,
    ]);
  });

  test('keeps the old copy if the transfer fails', async () => {
    const {store, fileStorage, download} = await signInWithDownload();
    mockLibraryApi([tool], {mediaVersion: 'version-2'});
    fileStorage.downloadError = new Error('Connection lost');

    await expect(store.dispatch(refreshDownload(tool.id))).rejects.toThrow();

    expect(store.getState().downloads[tool.id]).toBe(download);
    expect(await fileStorage.exists(download.localPath)).toBe(true);
  });

  test('keeps the old copy if the entitlement has lapsed', async () => {
    const {store, fileStorage, download} = await signInWithDownload();
    apiMock
      .onGet(`/content/${tool.id}`)
      .reply(403, createErrorBody('entitlement_required'));

    await expect(store.dispatch(refreshDownload(tool.id))).rejects.toThrow();

    expect(store.getState().downloads[tool.id]).toBe(download);
    expect(await fileStorage.exists(download.localPath)).toBe(true);
  });

  test('does not restore a tool that is removed during the transfer', async () => {
    const {store, fileStorage} = await signInWithDownload();
    mockLibraryApi([tool], {mediaVersion: 'version-2'});
    fileStorage.download = async (url, path) => {
      await store.dispatch(removeDownload(tool.id));
      fileStorage.files.set(path, url);
    };

    await store.dispatch(refreshDownload(tool.id));

    expect(store.getState().downloads).toEqual({});
    expect(fileStorage.files.size).toBe(0);
  });
});
