import type {OutboxOperation} from './OutboxOperation';

/** Every write that works offline. The keys are persisted, so renaming one needs a migration. */
export const outboxOperations = {} satisfies Record<
  string,
  OutboxOperation<never>
>;

export type OutboxOperationName = keyof typeof outboxOperations;

export type OutboxPayload<Name extends OutboxOperationName> = Parameters<
  (typeof outboxOperations)[Name]['send']
>[0];
