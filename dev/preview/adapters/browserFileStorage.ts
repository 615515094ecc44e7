import axios from 'axios';
import {
  DownloadStatusError,
  type DownloadOptions,
  type FileStorage,
} from '../../../src/native/fileStorage/FileStorage';
import type {LocalFile} from '../../../src/native/LocalFile';
import {readBlob} from './readBlob';

const CACHE_NAME = 'documents';

function getCacheKey(path: string): string {
  return `${location.origin}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function storeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(path), new Response(blob));
}

function findStoredResponse(path: string): Promise<Response | undefined> {
  return caches.match(getCacheKey(path), {cacheName: CACHE_NAME});
}

async function readStoredBlob(path: string): Promise<Blob> {
  const response = await findStoredResponse(path);
  if (!response) {
    throw new Error(`No file is stored at path ${path}`);
  }
  return response.blob();
}

/** Keeps files in Cache Storage, which survives a reload and is readable offline. */
export const browserFileStorage: FileStorage = {
  async download(
    url: string,
    path: string,
    {onProgress, signal}: DownloadOptions = {},
  ): Promise<void> {
    const response = await axios.get<Blob>(url, {
      responseType: 'blob',
      validateStatus: null,
      signal,
      onDownloadProgress: ({progress}) => onProgress?.(progress ?? 0),
    });
    if (response.status !== 200) {
      throw new DownloadStatusError(response.status);
    }
    await storeBlob(path, response.data);
  },

  async copyFile(source: LocalFile, path: string): Promise<void> {
    await storeBlob(path, await readBlob(source.uri));
  },

  writeText(path: string, text: string): Promise<void> {
    return storeBlob(path, new Blob([text]));
  },

  async readText(path: string): Promise<string> {
    return (await readStoredBlob(path)).text();
  },

  async exists(path: string): Promise<boolean> {
    return (await findStoredResponse(path)) !== undefined;
  },

  async getUri(path: string): Promise<string> {
    return URL.createObjectURL(await readStoredBlob(path));
  },

  async remove(path: string): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    const key = getCacheKey(path);
    const requests = (await cache.keys()).filter(
      ({url}) => url === key || url.startsWith(`${key}/`),
    );
    await Promise.all(requests.map(request => cache.delete(request)));
  },

  async removeAll(): Promise<void> {
    await caches.delete(CACHE_NAME);
  },
};
