/**
 * @jest-environment ./jest/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Asia/Kolkata"}
 */
import {
  createPlannedSession,
  createProgramme,
} from '../../jest/programmeFactories';
import {addSessionLog} from './programme';

const content = {id: 'video-1'};
const programme = createProgramme({
  weekStart: '2027-01-11',
  sessions: [createPlannedSession({content}), createPlannedSession({content})],
});
const log = {contentId: content.id, completedAt: '2027-01-12T09:00:00Z'};

function getStatuses({sessions}) {
  return sessions.map(session => session.status);
}

test('a log completes the row that it names', () => {
  const plannedSessionId = programme.sessions[1].id;

  const result = addSessionLog(programme, {...log, plannedSessionId});

  expect(getStatuses(result)).toEqual(['planned', 'done']);
});

test('a log that is applied twice completes one row of its video', () => {
  const result = [log, log].reduce(addSessionLog, programme);

  expect(getStatuses(result)).toEqual(['done', 'planned']);
});

test('a stopped session changes nothing', () => {
  expect(addSessionLog(programme, {...log, stoppedEarly: true})).toBe(
    programme,
  );
});

test('a completion on Monday at 00:55 counts for the new week', () => {
  const result = addSessionLog(programme, {
    ...log,
    completedAt: '2027-01-10T19:25:00Z',
  });

  expect(result.completedDates).toEqual(['2027-01-11']);
});

test('a completion on Sunday at 23:55 does not count for the new week', () => {
  const result = addSessionLog(programme, {
    ...log,
    completedAt: '2027-01-10T18:25:00Z',
  });

  expect(result).toBe(programme);
});
