import {apiClient} from './client';

/** Makes a media or poster path from the server absolute. */
export function resolveApiUrl(path: string): string {
  return `${apiClient.defaults.baseURL}${path}`;
}
