import {v4 as generateUuid} from 'uuid';

export function createPastSession(overrides = {}) {
  return {
    id: generateUuid(),
    title: 'Everyday strength',
    disciplineId: 'strength',
    completedAt: '2027-01-05T10:00:00+00:00',
    stoppedEarly: false,
    activeSeconds: 1080,
    effort: 3,
    pain: 2,
    ...overrides,
  };
}

export function createFitnessTestResult(overrides = {}) {
  return {
    id: generateUuid(),
    kind: 'chair-stand',
    measuredAt: '2026-12-10T10:00:00+00:00',
    score: 12,
    referenceTable: null,
    threshold: null,
    ...overrides,
  };
}

export function createProgress({fitnessCheck = {}, ...overrides} = {}) {
  return {
    weeks: [
      {weekStart: '2026-12-28', activeMinutes: 66, highestPain: 5},
      {weekStart: '2027-01-04', activeMinutes: 0, highestPain: null},
      {weekStart: '2027-01-11', activeMinutes: 38, highestPain: 2},
    ],
    strength: {dayCount: 1, recommendedDayCount: 2},
    balance: {dayCount: 2, recommendedDayCount: 3},
    recentSessions: [createPastSession()],
    fitnessCheck: {
      status: 'due',
      dueDate: '2027-01-07',
      hasReferenceAge: true,
      results: [],
      ...fitnessCheck,
    },
    ...overrides,
  };
}
