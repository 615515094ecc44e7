import type {
  DownloadOptions,
  FileStorage,
} from '../../src/native/fileStorage/FileStorage';
import type {LocalFile} from '../../src/native/LocalFile';

export class InMemoryFileStorage implements FileStorage {
  /** Maps each path to its text, or to the URL or URI that it came from. */
  readonly files = new Map<string, string>();
  /** While set, `download` rejects with it. */
  downloadError?: Error;

  async download(url: string, path: string, options?: DownloadOptions) {
    if (this.downloadError) {
      throw this.downloadError;
    }
    options?.onProgress?.(1);
    this.files.set(path, url);
  }

  async copyFile(source: LocalFile, path: string) {
    this.files.set(path, source.uri);
  }

  async writeText(path: string, text: string) {
    this.files.set(path, text);
  }

  async readText(path: string) {
    const text = this.files.get(path);
    if (text === undefined) {
      throw new Error(`No file is stored at path ${path}`);
    }
    return text;
  }

  async exists(path: string) {
    return this.files.has(path);
  }

  async getUri(path: string) {
    return `file:///documents/${path}`;
  }

  async remove(path: string) {
    for (const storedPath of this.files.keys()) {
      if (storedPath === path || storedPath.startsWith(`${path}/`)) {
        this.files.delete(storedPath);
      }
    }
  }

  async removeAll() {
    this.files.clear();
  }
}
