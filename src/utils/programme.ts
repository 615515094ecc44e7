import dayjs from 'dayjs';
import type {ContentItem} from '../api/content';
import type {CareState, PlannedSession, Programme} from '../api/programme';
import type {Schemas} from '../api/types';
import {i18n} from '../i18n/i18n';
import {formatDuration, formatList, joinDetails} from './format';

export type SessionLog = Pick<
  Schemas['SessionLogInput'],
  'contentId' | 'plannedSessionId' | 'completedAt' | 'stoppedEarly'
>;

export const DATE_FORMAT = 'YYYY-MM-DD';

/** The local Monday of the week that contains `time`. */
export function getWeekStart(time: dayjs.ConfigType = dayjs()): string {
  const day = dayjs(time);
  return day.subtract((day.day() + 6) % 7, 'day').format(DATE_FORMAT);
}

export function addWeeks(weekStart: string, weekCount: number): string {
  return dayjs(weekStart).add(weekCount, 'week').format(DATE_FORMAT);
}

/** "This week", "Last week" or "3 weeks ago". Offline, a saved week can be an earlier one. */
export function formatWeekName(weekStart: string): string {
  const weekCount = dayjs(getWeekStart()).diff(weekStart, 'week');
  return weekCount > 0
    ? i18n.t('programme:week.ago', {count: weekCount})
    : i18n.t('programme:week.current');
}

/** "18 min • Balance" */
export function formatSessionDetails(content: ContentItem): string {
  return joinDetails(
    formatDuration(content.durationSec ?? 0),
    content.disciplineId && i18n.t(`disciplines.${content.disciplineId}`),
  );
}

/** "knee and hip", or an empty string if no area names a part of the body. */
export function formatPainAreas(areas: CareState['painfulAreas']): string {
  return formatList(
    areas
      .filter(area => area !== 'other')
      .map(area => i18n.t(`programme:painAreas.${area}`)),
  );
}

export function getNextSession(
  programme: Programme,
): PlannedSession | undefined {
  return programme.sessions.find(session => session.status === 'planned');
}

export function countDoneSessions(sessions: PlannedSession[]): number {
  return sessions.filter(session => session.status === 'done').length;
}

/** The row that playing `contentId` belongs to: the named one, else the first that is not done. */
export function findSession(
  programme: Programme,
  contentId: string,
  plannedSessionId?: string | null,
): PlannedSession | undefined {
  const sessions = programme.sessions.filter(
    session => session.content.id === contentId,
  );
  return (
    sessions.find(session => session.id === plannedSessionId) ??
    sessions.find(session => session.status !== 'done') ??
    sessions[0]
  );
}

/** Returns `programme` as the server will have it after `log`. Applying it twice changes nothing. */
export function addSessionLog(
  programme: Programme,
  log: SessionLog,
): Programme {
  const {completedAt} = log;
  if (log.stoppedEarly || getWeekStart(completedAt) < programme.weekStart) {
    return programme;
  }
  const isApplied = programme.sessions.some(
    session =>
      session.completedAt && dayjs(completedAt).isSame(session.completedAt),
  );
  const completedSession = isApplied
    ? undefined
    : findSession(programme, log.contentId, log.plannedSessionId);
  const completedDate = dayjs(completedAt).format(DATE_FORMAT);
  return {
    ...programme,
    sessions: programme.sessions.map(session =>
      session === completedSession && session.status !== 'done'
        ? {...session, status: 'done', completedAt}
        : session,
    ),
    completedDates: [...new Set([...programme.completedDates, completedDate])],
  };
}
