import axios, {CanceledError, type AxiosRequestConfig} from 'axios';
import {
  files,
  resetFileSystem,
  setTransferHandler,
} from '../../../jest/blobUtilMock';
import {blobUtilFileUploader} from './blobUtilFileUploader';

jest.mock('react-native-blob-util', () =>
  require('../../../jest/blobUtilMock'),
);

const VIDEO = {
  uri: 'file:///tmp/knee.mov',
  name: 'knee.mov',
  mimeType: 'video/quicktime',
  sizeBytes: 1000,
};

const client = axios.create({baseURL: 'https://api.example.com'});
client.interceptors.request.use(config => {
  config.headers.Authorization = 'Bearer token';
  return config;
});

async function uploadFile(options: AxiosRequestConfig = {}, file = VIDEO) {
  const config = await blobUtilFileUploader.createRequestConfig(file);
  return client.request({url: '/media', ...config, ...options});
}

async function captureRequest(options?: AxiosRequestConfig, file = VIDEO) {
  const handleTransfer = jest.fn(transfer => transfer.respond(201, '{}'));
  setTransferHandler(handleTransfer);
  await uploadFile(options, file);
  return handleTransfer.mock.calls[0]?.[0];
}

beforeEach(() => {
  resetFileSystem();
  files.set('/tmp/knee.mov', 'frames');
});

test('the body is one multipart field named file', async () => {
  const {headers, body} = await captureRequest();

  const boundary = headers['Content-Type'].replace(
    'multipart/form-data; boundary=',
    '',
  );
  expect(body.split('\r\n')).toEqual([
    `--${boundary}`,
    'Content-Disposition: form-data; name="file"; filename="knee.mov"',
    'Content-Type: video/quicktime',
    '',
    'frames',
    `--${boundary}--`,
    '',
  ]);
});

test('quotes and line breaks in the file name are escaped', async () => {
  const {body} = await captureRequest(
    {},
    {...VIDEO, name: 'the "best"\r\n.mov'},
  );

  expect(body).toContain('filename="the %22best%22%0D%0A.mov"');
});

test("the request has the client's address, parameters and interceptor headers", async () => {
  expect(await captureRequest({params: {kind: 'video'}})).toMatchObject({
    url: 'https://api.example.com/media?kind=video',
    headers: {Authorization: 'Bearer token'},
  });
});

test('the body is chunked, so that iOS streams it from disk', async () => {
  expect((await captureRequest()).headers['Transfer-Encoding']).toBe('chunked');
});

test('a successful response is parsed as JSON', async () => {
  setTransferHandler(transfer => transfer.respond(201, '{"key":"abc"}'));

  expect((await uploadFile()).data).toEqual({key: 'abc'});
});

test('an error status rejects with the parsed response', async () => {
  setTransferHandler(transfer => transfer.respond(413, '{"code":"too_large"}'));

  await expect(uploadFile()).rejects.toMatchObject({
    isAxiosError: true,
    response: {status: 413, data: {code: 'too_large'}},
  });
});

test('a lost connection rejects as a network error', async () => {
  setTransferHandler(transfer => transfer.interrupt());

  await expect(uploadFile()).rejects.toMatchObject({
    isAxiosError: true,
    code: 'ERR_NETWORK',
  });
});

test('an aborted upload rejects as cancelled', async () => {
  const controller = new AbortController();
  setTransferHandler(() => controller.abort());

  await expect(uploadFile({signal: controller.signal})).rejects.toBeInstanceOf(
    CanceledError,
  );
});

test('progress is reported once per percentage and never exceeds 1', async () => {
  const fractions: unknown[] = [];
  setTransferHandler(transfer => {
    [500, 501, 1200].forEach(sentBytes =>
      transfer.reportProgress(sentBytes, -1),
    );
    transfer.respond(201, '{}');
  });

  await uploadFile({
    onUploadProgress: ({progress}) => fractions.push(progress),
  });

  expect(fractions).toEqual([0.5, 1]);
});

test('the temporary body is removed after a failure', async () => {
  setTransferHandler(transfer => transfer.interrupt());

  await expect(uploadFile()).rejects.toThrow();
  expect([...files.keys()]).toEqual(['/tmp/knee.mov']);
});
