import {sendMessageOperation} from './chatOperations';
import {
  createCommentOperation,
  createPostOperation,
} from './communityOperations';
import type {OutboxOperation} from './OutboxOperation';
import {saveFitnessTestResultOperation} from './fitnessTestOperations';
import {answerFollowUpOperation} from './followUpOperations';
import {
  reportUnwellOperation,
  saveSessionLogOperation,
} from './sessionLogOperations';

/** Every write that works offline. The keys are persisted, so renaming one needs a migration. */
export const outboxOperations = {
  answerFollowUp: answerFollowUpOperation,
  createComment: createCommentOperation,
  createPost: createPostOperation,
  saveFitnessTestResult: saveFitnessTestResultOperation,
  reportUnwell: reportUnwellOperation,
  saveSessionLog: saveSessionLogOperation,
  sendMessage: sendMessageOperation,
} satisfies Record<string, OutboxOperation<never>>;

export type OutboxOperationName = keyof typeof outboxOperations;

export type OutboxPayload<Name extends OutboxOperationName> = Parameters<
  (typeof outboxOperations)[Name]['send']
>[0];
