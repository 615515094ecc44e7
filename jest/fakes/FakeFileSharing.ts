import type {
  FileSharing,
  SharedFile,
} from '../../src/native/fileSharing/FileSharing';

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}
