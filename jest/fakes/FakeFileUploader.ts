import type {FileUploader} from '../../src/native/fileUploader/FileUploader';
import type {LocalFile} from '../../src/native/LocalFile';

/** Sends the file's description as JSON, so that the mocked API receives the request. */
export class FakeFileUploader implements FileUploader {
  async createRequestConfig(file: LocalFile) {
    return {method: 'post', data: {file}};
  }
}
