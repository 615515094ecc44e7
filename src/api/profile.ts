import {apiClient} from './client';
import type {Schemas} from './types';

export type Profile = Schemas['Profile'];
export type ProfileChanges = Schemas['ProfileChanges'];

export async function fetchProfile(): Promise<Profile> {
  return (await apiClient.get('/profile')).data;
}

export async function saveProfile(
  input: Schemas['ProfileInput'],
): Promise<Profile> {
  return (await apiClient.put('/profile', input)).data;
}

export async function updateProfile(changes: ProfileChanges): Promise<Profile> {
  return (await apiClient.patch('/profile', changes)).data;
}
