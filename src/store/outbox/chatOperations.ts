import type {InfiniteData} from '@tanstack/react-query';
import {
  type Message,
  type MessagePage,
  type NewMessage,
  postMessage,
} from '../../api/chat';
import {chatKeys} from '../../hooks/chatKeys';
import {selectPageItems} from '../../query/pagination';
import type {OutboxOperation} from './OutboxOperation';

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

export const sendMessageOperation: OutboxOperation<NewMessage> = {
  queue: 'messages',
  async send(newMessage, {queryClient}) {
    const message = await postMessage(newMessage);
    queryClient.setQueryData<InfiniteData<MessagePage>>(
      chatKeys.messages(message.threadId),
      data => data && prependMessage(data, message),
    );
    queryClient.invalidateQueries({
      queryKey: chatKeys.thread(message.threadId),
    });
    queryClient.invalidateQueries({queryKey: ['inbox']});
  },
};
