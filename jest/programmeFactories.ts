import {v4 as generateUuid} from 'uuid';
import {getWeekStart} from '../src/utils/programme';
import {createContentItem} from './factories';

export function createPlannedSession({content = {}, ...overrides} = {}) {
  return {
    id: generateUuid(),
    order: 1,
    status: 'planned',
    source: 'auto',
    reasons: ['balance'],
    content: createContentItem(content),
    completedAt: null,
    effort: null,
    pain: null,
    ...overrides,
  };
}

/** The current week, with `sessions` numbered in the order given. */
export function createProgramme({
  sessions = [createPlannedSession()],
  weekStart = getWeekStart(),
  care = {},
  ...overrides
} = {}) {
  return {
    weekStart,
    version: 1,
    generatedBy: 'auto',
    sessions: sessions.map((session, index) => ({
      ...session,
      order: index + 1,
    })),
    targetCount: sessions.length,
    completedDates: [],
    currentWeekStart: weekStart,
    earliestWeekStart: weekStart,
    levelOffer: null,
    pendingLevel: null,
    care: {
      doctorFirstReason: null,
      hasOpenFlag: false,
      painfulAreas: [],
      followUpQuestion: null,
      coachFollowUp: null,
      ...care,
    },
    ...overrides,
  };
}
