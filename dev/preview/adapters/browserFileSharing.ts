import type {
  FileSharing,
  SharedFile,
} from '../../../src/native/fileSharing/FileSharing';

/** Saves the file to the browser's downloads, since desktop browsers lack a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({uri, name}: SharedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },
};
