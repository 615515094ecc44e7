import type {QueryClient} from '@tanstack/react-query';
import type {AppServices} from '../../native/services';

/** Each queue is first in, first out, and none waits for another. */
export const OUTBOX_QUEUES = ['sessionLogs', 'messages', 'community'] as const;
export type OutboxQueue = (typeof OUTBOX_QUEUES)[number];

export interface OutboxContext {
  queryClient: QueryClient;
  services: AppServices;
}

export interface OutboxOperation<Payload> {
  queue: OutboxQueue;
  /**
   * Sends the write and puts its result in the query cache; the entry is removed when it resolves.
   * It can run more than once, so `payload` carries an id that makes the request idempotent.
   */
  send(payload: Payload, context: OutboxContext): Promise<void>;
}
