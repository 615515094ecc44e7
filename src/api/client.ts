import axios, {type AxiosError, type AxiosRequestConfig} from 'axios';
import type {AppServices} from '../native/services';
import {ApiError, convertToApiError} from './errors';
import {TokenManager} from './TokenManager';
import type {Schemas} from './types';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends no access token, and treats a 401 as final. */
    skipAuth?: boolean;
    isRetry?: boolean;
    tokenGeneration?: number;
  }
}

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = axios.create({timeout: REQUEST_TIMEOUT_MS});

let tokenManager: TokenManager;

export function configureApiClient(
  {apiUrl, tokenStorage}: AppServices,
  onRefreshRejected: () => void,
): void {
  apiClient.defaults.baseURL = apiUrl;
  tokenManager = new TokenManager({
    storage: tokenStorage,
    requestRefresh: async refreshToken =>
      (
        await apiClient.post<Schemas['AuthSession']>(
          '/auth/refresh',
          undefined,
          createBearerConfig(refreshToken),
        )
      ).data,
    onRefreshRejected,
  });
}

export function getTokenManager(): TokenManager {
  return tokenManager;
}

/** Authenticates a request with `token` in place of the access token. */
export function createBearerConfig(token: string): AxiosRequestConfig {
  return {skipAuth: true, headers: {Authorization: `Bearer ${token}`}};
}

/** Keeps one user's response out of the next user's cache, and their request from a retry. */
function assertSameUser(config?: AxiosRequestConfig): void {
  if (config && config.tokenGeneration !== tokenManager.generation) {
    throw new ApiError('cancelled');
  }
}

apiClient.interceptors.request.use(async config => {
  config.tokenGeneration ??= tokenManager.generation;
  const tokens = config.skipAuth ? null : await tokenManager.getTokens();
  assertSameUser(config);
  if (tokens) {
    config.headers.Authorization = `Bearer ${tokens.accessToken}`;
  }
  return config;
});

apiClient.interceptors.response.use(
  response => {
    assertSameUser(response.config);
    return response;
  },
  async (error: AxiosError<Schemas['Error']>) => {
    if (!axios.isAxiosError(error)) {
      throw error;
    }
    const {config, response} = error;
    assertSameUser(config);
    if (
      response?.status === 401 &&
      config &&
      !config.skipAuth &&
      !config.isRetry
    ) {
      await tokenManager.refreshTokens();
      return apiClient.request({...config, isRetry: true});
    }
    throw convertToApiError(error);
  },
);
