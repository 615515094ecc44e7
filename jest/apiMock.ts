import MockAdapter from 'axios-mock-adapter';
import {apiClient} from '../src/api/client';

/** Replaces the HTTP transport. A request without a handler gets a 404. */
export const apiMock = new MockAdapter(apiClient);

export function createErrorBody(code: string) {
  return {code, message: code, fieldErrors: {}};
}

afterEach(() => apiMock.reset());
