import {onlineManager} from '@tanstack/react-query';
import type {Persistor} from 'redux-persist';
import {ApiError, isTransientError} from '../../api/errors';
import type {AppStore, RootState} from '../store';
import {
  OUTBOX_QUEUES,
  type OutboxContext,
  type OutboxOperation,
  type OutboxQueue,
} from './OutboxOperation';
import {
  type OutboxEntry,
  outboxEntryFailed,
  outboxEntryRemoved,
} from './outboxSlice';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Sends the outbox's entries while a user is signed in and the phone is online. */
export class OutboxProcessor {
  private readonly sendingQueues = new Set<OutboxQueue>();
  private readonly retryTimers = new Map<
    OutboxQueue,
    ReturnType<typeof setTimeout>
  >();
  private readonly retryCounts = new Map<OutboxQueue, number>();
  private isRunning = false;

  constructor(
    private readonly store: AppStore,
    private readonly persistor: Persistor,
    private readonly operations: Record<string, OutboxOperation<unknown>>,
    private readonly context: OutboxContext,
  ) {}

  /** Returns the function that stops the processor. */
  start(): () => void {
    this.isRunning = true;
    const unsubscribeFromStore = this.store.subscribe(() => this.flushQueues());
    const unsubscribeFromNetwork = onlineManager.subscribe(() => {
      this.cancelRetries();
      this.flushQueues();
    });
    this.flushQueues();
    return () => {
      this.isRunning = false;
      unsubscribeFromStore();
      unsubscribeFromNetwork();
      this.cancelRetries();
    };
  }

  private flushQueues(): void {
    OUTBOX_QUEUES.forEach(queue => this.flushQueue(queue));
  }

  private getNextEntry(queue: OutboxQueue): OutboxEntry | undefined {
    const {authSession, outbox}: RootState = this.store.getState();
    const canSend =
      this.isRunning &&
      authSession.user &&
      onlineManager.isOnline() &&
      !this.retryTimers.has(queue);
    return canSend
      ? outbox.find(
          entry =>
            entry.errorCode === null &&
            this.operations[entry.operation].queue === queue,
        )
      : undefined;
  }

  private async flushQueue(queue: OutboxQueue): Promise<void> {
    if (this.sendingQueues.has(queue) || !this.getNextEntry(queue)) {
      return;
    }
    this.sendingQueues.add(queue);
    await this.persistor.flush();
    // The user can sign out while storage is written, so the entry is looked up again.
    const entry = this.getNextEntry(queue);
    if (entry) {
      await this.sendEntry(entry, queue);
    }
    this.sendingQueues.delete(queue);
    this.flushQueue(queue);
  }

  private async sendEntry(
    {id, operation, payload}: OutboxEntry,
    queue: OutboxQueue,
  ): Promise<void> {
    try {
      await this.operations[operation].send(payload, this.context);
      this.retryCounts.delete(queue);
      this.store.dispatch(outboxEntryRemoved(id));
    } catch (error) {
      const apiError =
        error instanceof ApiError ? error : new ApiError('unknown');
      if (isTransientError(error) || apiError.status === 401) {
        this.scheduleRetry(queue);
        return;
      }
      this.store.dispatch(outboxEntryFailed({id, errorCode: apiError.code}));
      this.context.services.crashReporter.reportError(
        new Error(
          `outbox operation ${operation} failed with code ${apiError.code}`,
        ),
      );
    }
  }

  private scheduleRetry(queue: OutboxQueue): void {
    if (!this.isRunning) {
      return;
    }
    const retryCount = this.retryCounts.get(queue) ?? 0;
    this.retryCounts.set(queue, retryCount + 1);
    const delay = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** retryCount,
      MAX_RETRY_DELAY_MS,
    );
    const timer = setTimeout(() => {
      this.retryTimers.delete(queue);
      this.flushQueue(queue);
    }, delay);
    this.retryTimers.set(queue, timer);
  }

  private cancelRetries(): void {
    this.retryTimers.forEach(timer => clearTimeout(timer));
    this.retryTimers.clear();
    this.retryCounts.clear();
  }
}
