import MockAdapter from 'axios-mock-adapter';
import {apiClient} from '../src/api/client';

/** Replaces the HTTP transport. A request without a handler gets a 404. */
export const apiMock = new MockAdapter(apiClient);

export function createErrorBody(code: string) {
  return {code, message: code, fieldErrors: {}};
}

afterEach(() => apiMock.reset());

/** The JSON bodies of the requests that were sent with `method` to `url`, oldest first. */
export function getRequestBodies(method: string, url: string) {
  return apiMock.history[method]
    .filter(request => request.url === url)
    .map(request => JSON.parse(request.data));
}
