import dayjs from 'dayjs';
import type {Message, NewMessage} from '../../api/chat';
import type {OutboxEntry} from '../../store/outbox/outboxSlice';

type DatedRow = {id: string; time: string} & (
  | {kind: 'message'; message: Message}
  | {kind: 'pending'; entry: OutboxEntry<NewMessage>}
);

export type MessageRow = DatedRow & {isFirstOfDay: boolean};

/** Lists the unsent messages and then the stored ones, newest first. */
export function createMessageRows(
  messages: Message[],
  entries: OutboxEntry<NewMessage>[],
): MessageRow[] {
  const storedIds = new Set(messages.map(({id}) => id));
  const pendingRows = entries
    .filter(({payload}) => !storedIds.has(payload.id))
    .map<DatedRow>(entry => ({
      kind: 'pending',
      id: entry.payload.id,
      time: entry.createdAt,
      entry,
    }))
    .reverse();
  const storedRows = messages.map<DatedRow>(message => ({
    kind: 'message',
    id: message.id,
    time: message.sentAt,
    message,
  }));
  return [...pendingRows, ...storedRows].map((row, index, rows) => ({
    ...row,
    isFirstOfDay:
      index === rows.length - 1 ||
      !dayjs(row.time).isSame(rows[index + 1].time, 'day'),
  }));
}
