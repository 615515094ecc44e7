import {
  reportUnwell,
  saveSessionLog,
  type SessionLogInput,
  type UnwellReport,
} from '../../api/sessionLogs';
import {progressKeys} from '../../hooks/progressQueries';
import {applyCareChanges, applySessionLog} from '../../query/programmeCache';
import type {OutboxOperation} from './OutboxOperation';

// Neither operation awaits its refetches, which would delay the next rating or report in the queue.

export const saveSessionLogOperation: OutboxOperation<SessionLogInput> = {
  queue: 'sessionLogs',
  async send(log, {queryClient}) {
    applySessionLog(queryClient, await saveSessionLog(log));
    queryClient.invalidateQueries({queryKey: progressKeys.all});
  },
};

export const reportUnwellOperation: OutboxOperation<UnwellReport> = {
  queue: 'sessionLogs',
  async send(report, {queryClient}) {
    await reportUnwell(report);
    applyCareChanges(queryClient, {doctorFirstReason: 'unwell'});
    queryClient.invalidateQueries({queryKey: progressKeys.all});
  },
};
