import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {Message, MessagePage} from '../api/chat';
import {selectPageItems} from './pagination';

export const chatKeys = {
  all: ['chat'],
  thread: (threadId: string) => ['chat', threadId],
  messages: (threadId: string) => ['chat', threadId, 'messages'],
} as const;

function prependMessage(
  data: InfiniteData<MessagePage>,
  message: Message,
): InfiniteData<MessagePage> {
  // A refetch can deliver the message before the response to its own request does.
  if (selectPageItems(data).some(({id}) => id === message.id)) {
    return data;
  }
  const [firstPage, ...olderPages] = data.pages;
  const items = [message, ...firstPage.items];
  return {...data, pages: [{...firstPage, items}, ...olderPages]};
}

export function addOwnMessage(client: QueryClient, message: Message): void {
  client.setQueryData<InfiniteData<MessagePage>>(
    chatKeys.messages(message.threadId),
    data => data && prependMessage(data, message),
  );
  client.invalidateQueries({queryKey: chatKeys.thread(message.threadId)});
}
