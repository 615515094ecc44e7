import {useTranslation} from 'react-i18next';
import type {Progress} from '../../api/progress';
import {ActivityDaysRow} from './ActivityDaysRow';
import {SummaryCard} from './SummaryCard';

export function ActivityDaysCard({
  strength,
  balance,
}: Pick<Progress, 'strength' | 'balance'>) {
  const {t} = useTranslation(['progress', 'common']);
  return (
    <SummaryCard
      title={t('days.title')}
      summary={t('days.summary')}
      footnote={t(
        balance.recommendedDayCount ? 'days.guidanceFrom65' : 'days.guidance',
        {
          strengthDays: strength.recommendedDayCount,
          balanceDays: balance.recommendedDayCount,
        },
      )}>
      <ActivityDaysRow
        name={t('common:disciplines.strength')}
        days={strength}
      />
      <ActivityDaysRow name={t('common:disciplines.balance')} days={balance} />
    </SummaryCard>
  );
}
