import type {LocalFile} from '../LocalFile';

export interface DownloadOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the download with an error that satisfies axios' `isCancel`. */
  signal?: AbortSignal;
}

export class DownloadStatusError extends Error {
  constructor(readonly status: number) {
    super(`Download expected HTTP status 200; got ${status}`);
  }
}

/**
 * The signed-in user's files, which survive a restart and are removed at sign-out. Paths are
 * relative, because the absolute path of the documents directory changes when iOS updates the
 * app. A write creates missing directories and replaces an existing file.
 */
export interface FileStorage {
  /** Stores the complete body of a 200 response, or rejects and stores nothing. */
  download(url: string, path: string, options?: DownloadOptions): Promise<void>;
  copyFile(source: LocalFile, path: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  /** Rejects if no file is stored at `path`. */
  readText(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  /** Returns a URI for display, sharing or upload. Persist `path`, never the URI. */
  getUri(path: string): Promise<string>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
  removeAll(): Promise<void>;
}
