import {CanceledError} from 'axios';
import blobUtil, {
  files,
  resetFileSystem,
  setTransferHandler,
} from '../../../jest/blobUtilMock';
import {blobUtilFileStorage} from './blobUtilFileStorage';

jest.mock('react-native-blob-util', () =>
  require('../../../jest/blobUtilMock'),
);

const TOOL_URL = 'https://api.example.com/tool.pdf';
const PATH = 'tools/1/tool.pdf';
const ABSOLUTE_PATH = `/container-1/Documents/user/${PATH}`;

beforeEach(() => {
  resetFileSystem();
  setTransferHandler(transfer => transfer.respond(200, 'document'));
});

test('a download is stored under the documents directory', async () => {
  await blobUtilFileStorage.download(TOOL_URL, PATH);

  expect([...files]).toEqual([[ABSOLUTE_PATH, 'document']]);
});

test('a repeated download replaces the file', async () => {
  await blobUtilFileStorage.download(TOOL_URL, PATH);
  setTransferHandler(transfer => transfer.respond(200, 'new edition'));

  await blobUtilFileStorage.download(TOOL_URL, PATH);

  expect(files.get(ABSOLUTE_PATH)).toBe('new edition');
});

test('a download reports progress only when the length is known', async () => {
  const onProgress = jest.fn();
  setTransferHandler(transfer => {
    transfer.reportProgress(10, -1);
    transfer.reportProgress(25, 100);
    transfer.respond(200, 'document');
  });

  await blobUtilFileStorage.download(TOOL_URL, PATH, {onProgress});

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('a 404 rejects with the status and keeps no file', async () => {
  setTransferHandler(transfer => transfer.respond(404, 'Not found'));

  await expect(
    blobUtilFileStorage.download(TOOL_URL, PATH),
  ).rejects.toMatchObject({status: 404});
  expect(files.size).toBe(0);
});

test('an interrupted download keeps only the earlier copy', async () => {
  await blobUtilFileStorage.download(TOOL_URL, PATH);
  setTransferHandler(transfer => transfer.interrupt());

  await expect(blobUtilFileStorage.download(TOOL_URL, PATH)).rejects.toThrow(
    'interrupted',
  );
  expect([...files]).toEqual([[ABSOLUTE_PATH, 'document']]);
});

test('an aborted download rejects as cancelled and keeps no file', async () => {
  const controller = new AbortController();
  setTransferHandler(() => controller.abort());

  await expect(
    blobUtilFileStorage.download(TOOL_URL, PATH, {signal: controller.signal}),
  ).rejects.toBeInstanceOf(CanceledError);
  expect(files.size).toBe(0);
});

test('the URI follows the documents directory after an iOS update', async () => {
  await blobUtilFileStorage.download(TOOL_URL, PATH);
  blobUtil.fs.dirs.DocumentDir = '/container-2/Documents';

  expect(await blobUtilFileStorage.getUri(PATH)).toBe(
    `file:///container-2/Documents/user/${PATH}`,
  );
});

test('the URI escapes reserved characters of the file name', async () => {
  expect(await blobUtilFileStorage.getUri('100% #1.pdf')).toBe(
    'file:///container-1/Documents/user/100%25%20%231.pdf',
  );
});

test('a picked file is copied from its percent-encoded URI', async () => {
  files.set('/tmp/my photo.jpg', 'photo');

  await blobUtilFileStorage.copyFile(
    {
      uri: 'file:///tmp/my%20photo.jpg',
      name: 'my photo.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 5,
    },
    PATH,
  );

  expect(files.get(ABSOLUTE_PATH)).toBe('photo');
});

test('written text exists afterwards', async () => {
  await blobUtilFileStorage.writeText('export.json', '{}');

  expect(await blobUtilFileStorage.exists('export.json')).toBe(true);
});

test('written text is read back', async () => {
  await blobUtilFileStorage.writeText('export.json', '{}');

  expect(await blobUtilFileStorage.readText('export.json')).toBe('{}');
});

test('removing a directory keeps one whose name starts the same', async () => {
  await blobUtilFileStorage.download(TOOL_URL, PATH);
  await blobUtilFileStorage.download(TOOL_URL, 'tools/12/tool.pdf');

  await blobUtilFileStorage.remove('tools/1');

  expect([...files.keys()]).toEqual([
    '/container-1/Documents/user/tools/12/tool.pdf',
  ]);
});

test('removeAll leaves no file', async () => {
  await blobUtilFileStorage.download(TOOL_URL, PATH);

  await blobUtilFileStorage.removeAll();

  expect(files.size).toBe(0);
});
