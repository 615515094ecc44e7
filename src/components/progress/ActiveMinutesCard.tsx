import {useTranslation} from 'react-i18next';
import type {WeekSummary} from '../../api/progress';
import {Chart} from './charts/Chart';
import {SummaryCard} from './SummaryCard';
import {createWeekPoints} from './weekPoints';

export function ActiveMinutesCard({weeks}: {weeks: WeekSummary[]}) {
  const {t} = useTranslation(['progress', 'common']);
  const formatMinutes = (count: number) => t('common:units.minutes', {count});
  const currentMinutes = weeks[weeks.length - 1].activeMinutes;
  return (
    <SummaryCard
      title={t('activeMinutes.title')}
      lead={currentMinutes > 0 ? formatMinutes(currentMinutes) : undefined}
      summary={t(
        currentMinutes > 0 ? 'activeMinutes.summary' : 'activeMinutes.none',
      )}>
      <Chart
        type="bar"
        minAxisValue={30}
        points={createWeekPoints(
          weeks,
          week => week.activeMinutes,
          formatMinutes,
        )}
      />
    </SummaryCard>
  );
}
