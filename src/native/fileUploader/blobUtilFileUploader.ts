import axios, {
  AxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import ReactNativeBlobUtil, {
  type FetchBlobResponse,
} from 'react-native-blob-util';
import {v4 as generateUuid} from 'uuid';
import {awaitTransfer} from '../awaitTransfer';
import {convertUriToPath} from '../fileUri';
import type {LocalFile} from '../LocalFile';
import type {FileUploader} from './FileUploader';

// Covers the pause in which the server stores a multi-gigabyte upload before it responds.
const IDLE_TIMEOUT_MS = 300_000;

const {fs} = ReactNativeBlobUtil;

async function writeMultipartBody(
  file: LocalFile,
  boundary: string,
  bodyPath: string,
): Promise<void> {
  const escapedName = file.name.replace(/["\\\r\n]/g, encodeURIComponent);
  const partHeader =
    `--${boundary}\r\n` +
    `Content-Disposition: form-data; name="file"; filename="${escapedName}"\r\n` +
    `Content-Type: ${file.mimeType}\r\n\r\n`;
  await fs.writeFile(bodyPath, partHeader, 'utf8');
  await fs.appendFile(bodyPath, convertUriToPath(file.uri), 'uri');
  await fs.appendFile(bodyPath, `\r\n--${boundary}--\r\n`, 'utf8');
}

/** Reports each whole percentage once. blob-util's own total is unknown for a chunked body. */
function createProgressListener(
  config: InternalAxiosRequestConfig,
  total: number,
): (sentBytes: number) => void {
  let reportedBytes = 0;
  return sentBytes => {
    const loaded = Math.min(sentBytes, total);
    if (
      Math.floor((100 * loaded) / total) >
      Math.floor((100 * reportedBytes) / total)
    ) {
      const bytes = loaded - reportedBytes;
      reportedBytes = loaded;
      config.onUploadProgress?.({
        loaded,
        total,
        bytes,
        progress: loaded / total,
        lengthComputable: true,
      });
    }
  };
}

async function streamBody(
  config: InternalAxiosRequestConfig,
  boundary: string,
  bodyPath: string,
  onProgress: (sentBytes: number) => void,
): Promise<FetchBlobResponse> {
  config.headers.setContentType(
    `multipart/form-data; boundary=${boundary}`,
    true,
  );
  // Without this header blob-util reads the whole body into memory on iOS.
  config.headers.set('Transfer-Encoding', 'chunked');
  const headers = config.headers.toJSON(true) as Record<string, string>;
  try {
    return await awaitTransfer(
      () =>
        ReactNativeBlobUtil.config({timeout: IDLE_TIMEOUT_MS})
          .fetch(
            'POST',
            axios.getUri(config),
            headers,
            ReactNativeBlobUtil.wrap(bodyPath),
          )
          .uploadProgress(onProgress),
      config.signal,
    );
  } catch (error) {
    throw isCancel(error)
      ? error
      : AxiosError.from(error, AxiosError.ERR_NETWORK, config);
  }
}

async function settleResponse(
  config: InternalAxiosRequestConfig,
  blobResponse: FetchBlobResponse,
): Promise<AxiosResponse> {
  const {status, headers} = blobResponse.info();
  const response = {
    data: await blobResponse.text(),
    status,
    statusText: '',
    headers,
    config,
  };
  if (config.validateStatus?.(status) === false) {
    const code =
      status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(
      `Upload failed with status ${status}`,
      code,
      config,
      undefined,
      response,
    );
  }
  return response;
}

async function uploadFile(
  file: LocalFile,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const boundary = generateUuid();
  const bodyPath = `${fs.dirs.CacheDir}/upload-${boundary}`;
  try {
    await writeMultipartBody(file, boundary, bodyPath);
    const onProgress = createProgressListener(config, file.sizeBytes);
    return await settleResponse(
      config,
      await streamBody(config, boundary, bodyPath, onProgress),
    );
  } finally {
    await fs.unlink(bodyPath);
  }
}

/**
 * Assembles the multipart body on disk and streams it. `FormData` cannot carry a long video:
 * on iOS both React Native and blob-util buffer it in memory, and on Android React Native
 * takes its length from a 32-bit integer.
 */
export const blobUtilFileUploader: FileUploader = {
  async createRequestConfig(file: LocalFile): Promise<AxiosRequestConfig> {
    return {method: 'post', adapter: config => uploadFile(file, config)};
  },
};
