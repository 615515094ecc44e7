import {useState} from 'react';
import type {Programme} from '../../../api/programme';
import {usePastWeekQuery} from '../../../hooks/programmeQueries';
import {CurrentWeek} from './CurrentWeek';
import {PastWeek} from './PastWeek';
import {WeekSwitcher} from './WeekSwitcher';

/** Shows the current week, `programme`, and lets the member step through the earlier ones. */
export function WeekBrowser({programme}: {programme: Programme}) {
  // Null follows the current week when a new one starts.
  const [pastWeekStart, setPastWeekStart] = useState<string | null>(null);
  const pastWeekQuery = usePastWeekQuery(pastWeekStart);
  return (
    <>
      <WeekSwitcher
        weekStart={pastWeekStart ?? programme.weekStart}
        bounds={programme}
        sessions={(pastWeekStart ? pastWeekQuery.data : programme)?.sessions}
        onSelectWeek={weekStart =>
          setPastWeekStart(weekStart === programme.weekStart ? null : weekStart)
        }
      />
      {pastWeekStart ? (
        <PastWeek
          query={pastWeekQuery}
          onReturn={() => setPastWeekStart(null)}
        />
      ) : (
        <CurrentWeek programme={programme} />
      )}
    </>
  );
}
