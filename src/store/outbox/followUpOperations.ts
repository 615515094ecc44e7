import {answerFollowUp, type FollowUpInput} from '../../api/programme';
import {applyCareChanges} from '../../query/programmeCache';
import {reopensFlag} from '../../utils/pain';
import type {OutboxOperation} from './OutboxOperation';

export const answerFollowUpOperation: OutboxOperation<FollowUpInput> = {
  queue: 'sessionLogs',
  async send(input, {queryClient}) {
    await answerFollowUp(input);
    applyCareChanges(queryClient, {
      followUpQuestion: null,
      ...(reopensFlag(input) && {hasOpenFlag: true}),
    });
  },
};
