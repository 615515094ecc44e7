import type {AxiosRequestConfig} from 'axios';
import type {FileUploader} from '../../../src/native/fileUploader/FileUploader';
import type {LocalFile} from '../../../src/native/LocalFile';
import {readBlob} from './readBlob';

export const browserFileUploader: FileUploader = {
  async createRequestConfig({
    uri,
    name,
    mimeType,
  }: LocalFile): Promise<AxiosRequestConfig> {
    const data = new FormData();
    data.append(
      'file',
      new File([await readBlob(uri)], name, {type: mimeType}),
    );
    // A browser's timeout covers the whole transfer, so the client's default must not apply.
    return {method: 'post', data, timeout: 0};
  },
};
