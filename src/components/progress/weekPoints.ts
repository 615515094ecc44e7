import dayjs from 'dayjs';
import type {WeekSummary} from '../../api/progress';
import {i18n} from '../../i18n/i18n';
import type {ChartPoint} from './charts/ChartPoint';

const t = i18n.getFixedT(null, 'progress', 'weeks');

/** One point for each week. dayjs parses the date `weekStart` as local time, never through UTC. */
export function createWeekPoints(
  weeks: WeekSummary[],
  getValue: (week: WeekSummary) => number | null,
  describeValue: (value: number) => string,
): ChartPoint[] {
  return weeks.map((week, index) => {
    const isCurrent = index === weeks.length - 1;
    const weekStart = dayjs(week.weekStart);
    const value = getValue(week);
    return {
      label: isCurrent ? t('currentLabel') : weekStart.format('D MMM'),
      description: t(isCurrent ? 'current' : 'past', {
        date: weekStart.format('D MMMM'),
        value: value === null ? t('noValue') : describeValue(value),
      }),
      value,
    };
  });
}
