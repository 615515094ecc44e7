import ReactNativeBlobUtil from 'react-native-blob-util';
import {v4 as generateUuid} from 'uuid';
import {awaitTransfer} from '../awaitTransfer';
import {convertPathToUri, convertUriToPath} from '../fileUri';
import type {LocalFile} from '../LocalFile';
import {
  DownloadStatusError,
  type DownloadOptions,
  type FileStorage,
} from './FileStorage';

const IDLE_TIMEOUT_MS = 15_000;

const {fs} = ReactNativeBlobUtil;

function getRootDirectory(): string {
  return `${fs.dirs.DocumentDir}/user`;
}

function resolvePath(path: string): string {
  return `${getRootDirectory()}/${path}`;
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** `fs.mv` and `fs.cp` need the parent directory, and on iOS refuse to overwrite. */
async function prepareDestination(absolutePath: string): Promise<void> {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await fs.mkdir(directory).catch((error: {code?: string}) => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
  await removeIfPresent(absolutePath);
}

export const blobUtilFileStorage: FileStorage = {
  async download(
    url: string,
    path: string,
    {onProgress, signal}: DownloadOptions = {},
  ): Promise<void> {
    // blob-util writes error pages and partial bodies to its path, so `path` gets only the result.
    const temporaryPath = `${fs.dirs.CacheDir}/download-${generateUuid()}`;
    try {
      const response = await awaitTransfer(
        () =>
          ReactNativeBlobUtil.config({
            path: temporaryPath,
            timeout: IDLE_TIMEOUT_MS,
          })
            .fetch('GET', url)
            .progress((receivedBytes, totalBytes) => {
              if (totalBytes > 0) {
                onProgress?.(receivedBytes / totalBytes);
              }
            }),
        signal,
      );
      const {status} = response.info();
      if (status !== 200) {
        throw new DownloadStatusError(status);
      }
      await prepareDestination(resolvePath(path));
      await fs.mv(temporaryPath, resolvePath(path));
    } finally {
      await removeIfPresent(temporaryPath);
    }
  },

  async copyFile(source: LocalFile, path: string): Promise<void> {
    await prepareDestination(resolvePath(path));
    await fs.cp(convertUriToPath(source.uri), resolvePath(path));
  },

  async writeText(path: string, text: string): Promise<void> {
    await fs.writeFile(resolvePath(path), text, 'utf8');
  },

  readText(path: string): Promise<string> {
    return fs.readFile(resolvePath(path), 'utf8');
  },

  exists(path: string): Promise<boolean> {
    return fs.exists(resolvePath(path));
  },

  async getUri(path: string): Promise<string> {
    return convertPathToUri(resolvePath(path));
  },

  remove(path: string): Promise<void> {
    return removeIfPresent(resolvePath(path));
  },

  removeAll(): Promise<void> {
    return removeIfPresent(getRootDirectory());
  },
};
