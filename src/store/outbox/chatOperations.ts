import {type NewMessage, postMessage} from '../../api/chat';
import {addOwnMessage} from '../../query/chatCache';
import type {OutboxOperation} from './OutboxOperation';

export const sendMessageOperation: OutboxOperation<NewMessage> = {
  queue: 'messages',
  async send(newMessage, {queryClient}) {
    addOwnMessage(queryClient, await postMessage(newMessage));
    queryClient.invalidateQueries({queryKey: ['inbox']});
  },
};
