import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {v4 as generateUuid} from 'uuid';
import type {
  OutboxOperationName,
  OutboxPayload,
} from '../store/outbox/operations';
import {
  type OutboxEntry,
  outboxEntryAdded,
  outboxEntryRemoved,
  outboxEntryRetried,
} from '../store/outbox/outboxSlice';
import {useAppDispatch, useAppSelector} from '../store/store';

/** Queues, retries and discards the writes of one operation. */
export function useOutbox<Name extends OutboxOperationName>(operation: Name) {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      enqueue(payload: OutboxPayload<Name>): void {
        const createdAt = new Date().toISOString();
        dispatch(
          outboxEntryAdded({
            id: generateUuid(),
            operation,
            payload,
            createdAt,
            errorCode: null,
          }),
        );
      },
      retry(entryId: string): void {
        dispatch(outboxEntryRetried(entryId));
      },
      discard(entryId: string): void {
        dispatch(outboxEntryRemoved(entryId));
      },
    }),
    [dispatch, operation],
  );
}

/** The unacknowledged entries of one operation, oldest first. */
export function useOutboxEntries<Name extends OutboxOperationName>(
  operation: Name,
) {
  return useAppSelector(
    state => state.outbox.filter(entry => entry.operation === operation),
    shallowEqual,
  ) as OutboxEntry<OutboxPayload<Name>>[];
}
