import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FitnessTestResult} from '../../api/progress';
import {formatDay} from '../../utils/format';
import {Badge} from '../Badge';
import {Text} from '../Text';
import {STANCES} from './stances';
import {SummaryCard} from './SummaryCard';
import {getTrend} from './trend';

/** `results` holds at least one balance result, oldest first. */
export function BalanceCard({results}: {results: FitnessTestResult[]}) {
  const {t} = useTranslation('progress');
  const scores = results.map(result => result.score);
  const {score, measuredAt} = results[results.length - 1];
  return (
    <SummaryCard
      title={t('balance.title')}
      lead={t('balance.count', {score})}
      summary={t(`balance.trend.${getTrend(scores)}`, {first: scores[0]})}
      footnote={t('balance.footnote', {day: formatDay(measuredAt)})}>
      {STANCES.map((stance, index) => (
        <View
          key={stance}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text>{t(`stances.${stance}.name`)}</Text>
          {index < score ? (
            <Badge tone="success" icon={Check} label={t('balance.held')} />
          ) : (
            <Badge label={t('balance.notHeld')} />
          )}
        </View>
      ))}
    </SummaryCard>
  );
}
