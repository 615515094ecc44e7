import type {AxiosRequestConfig} from 'axios';
import type {LocalFile} from '../LocalFile';

export interface FileUploader {
  /**
   * Returns the request options that send `file` as the multipart field `file`. Spread them
   * into `apiClient.request`; interceptors, `params`, `onUploadProgress` and `signal` apply.
   */
  createRequestConfig(file: LocalFile): Promise<AxiosRequestConfig>;
}
