import type {AxiosRequestConfig} from 'axios';
import type {FileUploader} from '../native/fileUploader/FileUploader';
import type {LocalFile} from '../native/LocalFile';
import {apiClient, getTokenManager} from './client';
import {ApiError} from './errors';
import type {Schemas} from './types';

export type MediaAsset = Schemas['MediaAsset'];
export type MediaKind = MediaAsset['kind'];
export type UploadKind = MediaKind | 'captions';

export interface UploadOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the upload with the code `cancelled`. */
  signal?: AbortSignal;
}

export const MEGABYTE = 1_000_000;
const MAX_FILE_BYTES: Record<UploadKind, number> = {
  video: 8000 * MEGABYTE,
  audio: 500 * MEGABYTE,
  pdf: 50 * MEGABYTE,
  image: 25 * MEGABYTE,
  poster: 25 * MEGABYTE,
  captions: MEGABYTE,
};

/**
 * Throws the error that the server would return. The server refuses an oversized body
 * without reading it, which a phone that is still sending can see as a lost connection.
 */
export function assertFileSize(file: LocalFile, kind: UploadKind): void {
  if (file.sizeBytes > MAX_FILE_BYTES[kind]) {
    throw new ApiError(`${kind}_too_large`, 413);
  }
}

/** Streams `file` from disk, with no timeout. */
async function sendFile<Result>(
  fileUploader: FileUploader,
  file: LocalFile,
  target: Pick<AxiosRequestConfig, 'url' | 'params'>,
  {onProgress, signal}: UploadOptions,
): Promise<Result> {
  // The 401 for an expired token can be lost in the same way, or arrive after the whole file.
  await getTokenManager().refreshTokens();
  const response = await apiClient.request({
    ...(await fileUploader.createRequestConfig(file)),
    ...target,
    timeout: 0,
    signal,
    onUploadProgress: ({progress = 0}) => onProgress?.(progress),
  });
  return response.data;
}

/** A photo for a post has the kind `image`. */
export async function uploadMedia(
  fileUploader: FileUploader,
  file: LocalFile,
  kind: MediaKind,
  options: UploadOptions = {},
): Promise<MediaAsset> {
  assertFileSize(file, kind);
  return sendFile(fileUploader, file, {url: '/media', params: {kind}}, options);
}

/** Converts an SRT or WebVTT file to the WebVTT text that is saved with an item. */
export async function uploadCaptions(
  fileUploader: FileUploader,
  file: LocalFile,
  options: UploadOptions = {},
): Promise<Schemas['Captions']> {
  assertFileSize(file, 'captions');
  return sendFile(fileUploader, file, {url: '/media/captions'}, options);
}

export async function fetchMediaAsset(key: string): Promise<MediaAsset> {
  return (await apiClient.get(`/media/${key}`)).data;
}
