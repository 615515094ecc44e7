import {apiClient} from './client';
import type {Schemas} from './types';

export type SessionLogInput = Schemas['SessionLogInput'];
export type PainArea = NonNullable<SessionLogInput['painArea']>;
export type UnwellReport = Schemas['UnwellReport'];

/** Creates the log, or adds the rating to the log that has the same id. */
export async function saveSessionLog(
  log: SessionLogInput,
): Promise<Schemas['SessionLog']> {
  const {plannedSessionId, stoppedEarly, ...completion} = log;
  const response =
    plannedSessionId && !stoppedEarly
      ? await apiClient.post(
          `/sessions/${plannedSessionId}/complete`,
          completion,
        )
      : await apiClient.post('/session-logs', log);
  return response.data;
}

export async function reportUnwell(report: UnwellReport): Promise<void> {
  await apiClient.post('/unwell-reports', report);
}
