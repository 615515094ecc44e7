import type {Message} from './chat';
import {apiClient} from './client';
import type {Programme} from './programme';
import type {Schemas} from './types';

export type InboxCounts = Schemas['InboxCounts'];
export type MemberFlag = Schemas['MemberFlag'];
export type WaitingThread = Schemas['WaitingThread'];
export type MemberSummary = Schemas['MemberSummary'];
export type MemberDetail = Schemas['MemberDetail'];
export type ProgrammeEdit = Required<Schemas['ProgrammeEdit']>;

export async function fetchInboxCounts(): Promise<InboxCounts> {
  return (await apiClient.get('/inbox/counts')).data;
}

export async function fetchOpenFlags(
  cursor?: string,
): Promise<Schemas['MemberFlagPage']> {
  return (await apiClient.get('/inbox/flags', {params: {cursor}})).data;
}

export async function fetchWaitingThreads(
  cursor?: string,
): Promise<Schemas['WaitingThreadPage']> {
  return (await apiClient.get('/inbox/threads', {params: {cursor}})).data;
}

export async function dismissMessages(lastMessage: Message): Promise<void> {
  await apiClient.post(`/threads/${lastMessage.threadId}/dismiss`, {
    lastMessageId: lastMessage.id,
  });
}

export async function searchMembers(
  search: string,
  cursor?: string,
): Promise<Schemas['MemberPage']> {
  return (await apiClient.get('/members', {params: {search, cursor}})).data;
}

export async function fetchMember(memberId: string): Promise<MemberDetail> {
  return (await apiClient.get(`/members/${memberId}`)).data;
}

export async function resolveFlag(flagId: string, note: string): Promise<void> {
  await apiClient.post(`/pain-flags/${flagId}/resolve`, {note});
}

export async function fetchMemberProgramme(
  memberId: string,
): Promise<Programme> {
  return (await apiClient.get(`/members/${memberId}/programme`)).data;
}

export async function editMemberProgramme(
  memberId: string,
  edit: ProgrammeEdit,
): Promise<Programme> {
  return (await apiClient.patch(`/members/${memberId}/programme`, edit)).data;
}

export async function searchSafeVideos(
  memberId: string,
  search: string,
  cursor?: string,
): Promise<Schemas['SafeVideoPage']> {
  const params = {search, cursor};
  return (await apiClient.get(`/members/${memberId}/safe-videos`, {params}))
    .data;
}
