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

export async function registerMember(
  registration: Schemas['Registration'],
): Promise<AuthSession> {
  return (
    await apiClient.post('/auth/register', registration, {skipAuth: true})
  ).data;
}

export async function requestResetCode(email: string): Promise<void> {
  await apiClient.post('/auth/reset-code', {email}, {skipAuth: true});
}

export async function resetPassword(
  passwordReset: Schemas['PasswordReset'],
): Promise<AuthSession> {
  return (
    await apiClient.post('/auth/reset-password', passwordReset, {
      skipAuth: true,
    })
  ).data;
}
