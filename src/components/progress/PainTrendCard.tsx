import {useTranslation} from 'react-i18next';
import type {WeekSummary} from '../../api/progress';
import {Chart} from './charts/Chart';
import {SummaryCard} from './SummaryCard';
import {getTrend} from './trend';
import {createWeekPoints} from './weekPoints';

export function PainTrendCard({weeks}: {weeks: WeekSummary[]}) {
  const {t} = useTranslation('progress', {keyPrefix: 'pain'});
  const ratings = weeks.flatMap(week => week.highestPain ?? []);
  if (ratings.length === 0) {
    return <SummaryCard title={t('title')} summary={t('none')} />;
  }
  return (
    <SummaryCard
      title={t('title')}
      lead={t(`trend.${getTrend(ratings)}`, {
        first: ratings[0],
        last: ratings[ratings.length - 1],
      })}
      summary={t('scale')}
      footnote={t('footnote')}>
      <Chart
        type="line"
        minAxisValue={5}
        points={createWeekPoints(
          weeks,
          week => week.highestPain,
          value => t('value', {value}),
        )}
      />
    </SummaryCard>
  );
}
