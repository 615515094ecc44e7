import {createAuthSession} from '../../jest/factories';
import {createSpaceItem, mockLibraryApi} from '../../jest/library';
import {createTestServices} from '../../jest/services';
import {createRuntime} from '../runtime';
import {signOut, startAuthSession} from './authSessionThunks';
import {downloadTool} from './downloadsThunks';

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
