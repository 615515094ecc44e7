import {apiClient} from './client';
import type {Schemas} from './types';

export type Thread = Schemas['Thread'];
export type Message = Schemas['Message'];
export type MessagePage = Schemas['MessagePage'];
export type NewMessage = Schemas['MessageInput'] & Pick<Message, 'threadId'>;

const MESSAGE_PAGE_SIZE = 40;

export async function fetchThread(threadId: string): Promise<Thread> {
  return (await apiClient.get(`/threads/${threadId}`)).data;
}

export async function fetchMessages(
  threadId: string,
  cursor?: string,
): Promise<MessagePage> {
  const params = {cursor, limit: MESSAGE_PAGE_SIZE};
  return (await apiClient.get(`/threads/${threadId}/messages`, {params})).data;
}

export async function postMessage({
  threadId,
  ...body
}: NewMessage): Promise<Message> {
  return (await apiClient.post(`/threads/${threadId}/messages`, body)).data;
}

export async function markMessagesRead(lastMessage: Message): Promise<void> {
  await apiClient.post(`/threads/${lastMessage.threadId}/read`, {
    lastMessageId: lastMessage.id,
  });
}
