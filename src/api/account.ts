import type {User} from './auth';
import {apiClient} from './client';
import type {Schemas} from './types';

export async function updateAccount(
  changes: Schemas['AccountChanges'],
): Promise<User> {
  return (await apiClient.patch('/account', changes)).data;
}

export async function changePassword(
  passwordChange: Schemas['PasswordChange'],
): Promise<void> {
  await apiClient.put('/account/password', passwordChange);
}

export async function fetchAccountExport(): Promise<unknown> {
  return (await apiClient.get('/account/export')).data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/account');
}
