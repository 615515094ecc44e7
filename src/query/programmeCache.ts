import type {QueryClient} from '@tanstack/react-query';
import type {CareState, Programme} from '../api/programme';
import {addSessionLog, type SessionLog} from '../utils/programme';

export const programmeKeys = {
  all: ['programme'],
  current: ['programme', 'current'],
  week: (weekStart: string | null) => ['programme', 'week', weekStart],
  gentlerAlternative: (contentId: string, plannedSessionId?: string) => [
    'programme',
    'gentlerAlternative',
    contentId,
    plannedSessionId,
  ],
} as const;

/** Shows a write that the server accepted, even if the refetch that follows it fails. */
function updateCurrentWeek(
  client: QueryClient,
  update: (programme: Programme) => Programme,
): void {
  client.setQueryData<Programme>(
    programmeKeys.current,
    programme => programme && update(programme),
  );
  client.invalidateQueries({queryKey: programmeKeys.all});
}

export function applySessionLog(client: QueryClient, log: SessionLog): void {
  updateCurrentWeek(client, programme => addSessionLog(programme, log));
}

export function applyCareChanges(
  client: QueryClient,
  changes: Partial<CareState>,
): void {
  updateCurrentWeek(client, programme => ({
    ...programme,
    care: {...programme.care, ...changes},
  }));
}
