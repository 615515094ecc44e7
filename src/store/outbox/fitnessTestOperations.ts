import {
  type FitnessTestResultInput,
  saveFitnessTestResult,
} from '../../api/progress';
import {progressKeys} from '../../hooks/progressQueries';
import type {OutboxOperation} from './OutboxOperation';

export const saveFitnessTestResultOperation: OutboxOperation<FitnessTestResultInput> =
  {
    queue: 'sessionLogs',
    async send(result, {queryClient}) {
      await saveFitnessTestResult(result);
      await queryClient.invalidateQueries({queryKey: progressKeys.all});
    },
  };
