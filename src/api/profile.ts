import {apiClient} from './client';
import type {Schemas} from './types';

export type Profile = Schemas['Profile'];

export async function fetchProfile(): Promise<Profile> {
  return (await apiClient.get('/profile')).data;
}
