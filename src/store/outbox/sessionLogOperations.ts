import {
  reportUnwell,
  saveSessionLog,
  type SessionLogInput,
  type UnwellReport,
} from '../../api/sessionLogs';
import {applySessionLog, programmeKeys} from '../../hooks/programmeQueries';
import {progressKeys} from '../../hooks/progressQueries';
import type {OutboxOperation} from './OutboxOperation';

export const saveSessionLogOperation: OutboxOperation<SessionLogInput> = {
  queue: 'sessionLogs',
  async send(log, {queryClient}) {
    const savedLog = await saveSessionLog(log);
    await Promise.all([
      applySessionLog(queryClient, savedLog),
      queryClient.invalidateQueries({queryKey: progressKeys.all}),
    ]);
  },
};

export const reportUnwellOperation: OutboxOperation<UnwellReport> = {
  queue: 'sessionLogs',
  async send(report, {queryClient}) {
    await reportUnwell(report);
    await Promise.all([
      queryClient.invalidateQueries({queryKey: programmeKeys.all}),
      queryClient.invalidateQueries({queryKey: progressKeys.all}),
    ]);
  },
};
