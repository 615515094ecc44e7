import type {AxiosError} from 'axios';
import type {Schemas} from './types';

/** A failed request. Unlike an AxiosError, it holds no token and no request body. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(
    /** The server's error code, or one of the app's own, such as `network_error` or `timeout`. */
    readonly code: string,
    /** The HTTP status, or null if no response arrived. */
    readonly status: number | null = null,
    readonly fieldErrors: Schemas['Error']['fieldErrors'] = {},
  ) {
    super(`request failed with code ${code} and status ${status}`);
  }
}

const CODES_WITHOUT_RESPONSE: Record<string, string> = {
  ECONNABORTED: 'timeout',
  ERR_CANCELED: 'cancelled',
};

export function convertToApiError({
  code = '',
  response,
}: AxiosError<Partial<Schemas['Error']>>): ApiError {
  if (!response) {
    return new ApiError(CODES_WITHOUT_RESPONSE[code] ?? 'network_error');
  }
  const {status, data} = response;
  return new ApiError(data?.code ?? 'server_error', status, data?.fieldErrors);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null ||
      error.status === 408 ||
      error.status === 429 ||
      error.status >= 500)
  );
}
