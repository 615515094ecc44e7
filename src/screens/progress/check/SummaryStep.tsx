import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {STANCES} from '../../../components/progress/stances';
import {SummaryCard} from '../../../components/progress/SummaryCard';
import {UnsentSessionBanner} from '../../../components/UnsentSessionBanner';
import {CheckPage} from './CheckPage';

interface SummaryStepProps {
  /** Null if the chair stand was skipped. */
  standCount: number | null;
  heldStanceCount: number;
  onShowProgress(): void;
}

export function SummaryStep({
  standCount,
  heldStanceCount,
  onShowProgress,
}: SummaryStepProps) {
  const {t} = useTranslation('progress');
  return (
    <CheckPage
      title={t('check.summary.title')}
      footer={
        <Button label={t('check.summary.action')} onPress={onShowProgress} />
      }>
      <UnsentSessionBanner />
      <OfflineBanner message={t('check.summary.offline')} />
      <Card>
        <EmptyState
          scene="sessionComplete"
          title={t('check.summary.heading')}
          message={t('check.summary.message')}
        />
      </Card>
      {standCount !== null && (
        <SummaryCard
          title={t('chairStand.title')}
          lead={t('chairStand.count', {count: standCount})}
          summary={t('check.summary.chairStand')}
        />
      )}
      <SummaryCard
        title={t('balance.title')}
        lead={t('balance.count', {score: heldStanceCount})}
        summary={t(
          heldStanceCount < STANCES.length
            ? 'check.summary.balanceFavoured'
            : 'balance.trend.single',
        )}
      />
    </CheckPage>
  );
}
