import {apiClient} from './client';
import {type Author, getItemPath, type ItemReference} from './community';
import type {Schemas} from './types';

export type ModerationQueue = Schemas['ModerationQueue'];
export type ReportedItem = Schemas['ReportedItem'];

export async function fetchModerationQueue(): Promise<ModerationQueue> {
  return (await apiClient.get('/moderation/queue')).data;
}

export async function restoreItem(item: ItemReference): Promise<void> {
  await apiClient.post(`/moderation${getItemPath(item)}/restore`);
}

export async function removeItem(item: ItemReference): Promise<void> {
  await apiClient.post(`/moderation${getItemPath(item)}/remove`);
}

export async function fetchSuspendedMembers(): Promise<Author[]> {
  const {data} = await apiClient.get<Schemas['AuthorList']>(
    '/moderation/suspensions',
  );
  return data.items;
}

export async function suspendMember(memberId: string): Promise<void> {
  await apiClient.put(`/moderation/suspensions/${memberId}`);
}

export async function liftSuspension(memberId: string): Promise<void> {
  await apiClient.delete(`/moderation/suspensions/${memberId}`);
}
