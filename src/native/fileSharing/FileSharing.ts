import type {LocalFile} from '../LocalFile';

export type SharedFile = Omit<LocalFile, 'sizeBytes'>;

export interface FileSharing {
  /**
   * Opens the share sheet, and also resolves when the user dismisses it. On a phone the
   * recipient sees the stored file's name, and `name` is the title.
   */
  shareFile(file: SharedFile): Promise<void>;
}
