import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import type {FitnessTestResult} from '../../api/progress';
import {Text} from '../Text';
import {Chart} from './charts/Chart';
import {SummaryCard} from './SummaryCard';
import {getTrend} from './trend';

const MAX_POINT_COUNT = 6;

/** `results` holds at least one chair-stand result, oldest first. */
export function ChairStandCard({results}: {results: FitnessTestResult[]}) {
  const {t} = useTranslation('progress', {keyPrefix: 'chairStand'});
  const shownResults = results.slice(-MAX_POINT_COUNT);
  const scores = shownResults.map(result => result.score);
  const {score, threshold, referenceTable} = results[results.length - 1];
  return (
    <SummaryCard
      title={t('title')}
      lead={t('count', {count: score})}
      summary={t(`trend.${getTrend(scores)}`, {first: scores[0]})}
      footnote={threshold === null ? undefined : t('source')}>
      <Chart
        type="bar"
        minAxisValue={15}
        points={shownResults.map(result => ({
          label: dayjs(result.measuredAt).format('D MMM'),
          description: t('description', {
            date: dayjs(result.measuredAt).format('D MMMM'),
            count: result.score,
          }),
          value: result.score,
        }))}
      />
      {threshold !== null && referenceTable && (
        <Text variant="label" className="rounded-field bg-primary-soft p-3">
          {t(score < threshold ? 'belowThreshold' : 'reachesThreshold', {
            group: t(`groups.${referenceTable}`),
            threshold,
          })}
        </Text>
      )}
    </SummaryCard>
  );
}
