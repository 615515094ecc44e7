import type {QueryClient} from '@tanstack/react-query';
import {
  reportUnwell,
  saveSessionLog,
  type SessionLogInput,
  type UnwellReport,
} from '../../api/sessionLogs';
import type {OutboxOperation} from './OutboxOperation';

/** The entry stays in the outbox until this resolves, so a done row never reverts in between. */
async function refetchDependentQueries(queryClient: QueryClient) {
  await Promise.all(
    ['programme', 'progress'].map(topic =>
      queryClient.invalidateQueries({queryKey: [topic]}),
    ),
  );
}

export const saveSessionLogOperation: OutboxOperation<SessionLogInput> = {
  queue: 'sessionLogs',
  async send(log, {queryClient}) {
    await saveSessionLog(log);
    await refetchDependentQueries(queryClient);
  },
};

export const reportUnwellOperation: OutboxOperation<UnwellReport> = {
  queue: 'sessionLogs',
  async send(report, {queryClient}) {
    await reportUnwell(report);
    await refetchDependentQueries(queryClient);
  },
};
