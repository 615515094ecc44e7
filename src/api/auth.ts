import {apiClient, createBearerConfig} from './client';
import type {Schemas} from './types';

export type AuthSession = Schemas['AuthSession'];
export type User = Schemas['User'];

export async function createAuthSession(
  credentials: Schemas['Credentials'],
): Promise<AuthSession> {
  return (await apiClient.post('/auth/login', credentials, {skipAuth: true}))
    .data;
}

export async function revokeAuthSession(refreshToken: string): Promise<void> {
  await apiClient.post(
    '/auth/logout',
    undefined,
    createBearerConfig(refreshToken),
  );
}
