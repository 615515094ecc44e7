import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import type {FitnessCheck} from '../../api/progress';
import {useCheckStatus} from '../../hooks/useCheckStatus';
import {Button} from '../Button';
import {SummaryCard} from './SummaryCard';

interface FitnessCheckCardProps {
  check: FitnessCheck;
  isShownOnlyWhenDue?: boolean;
}

export function FitnessCheckCard({
  check,
  isShownOnlyWhenDue = false,
}: FitnessCheckCardProps) {
  const {t} = useTranslation('progress', {keyPrefix: 'offer'});
  const navigation = useNavigation();
  const status = useCheckStatus(check);
  const isDue = status === 'due';
  if (isShownOnlyWhenDue && !isDue) {
    return null;
  }
  return (
    <SummaryCard
      title={t('title')}
      summary={t(`status.${status}`, {
        date: dayjs(check.dueDate).format('D MMMM'),
      })}>
      {(isDue || status === 'not-due') && (
        <Button
          isSmall
          variant={isDue ? 'primary' : 'soft'}
          icon={Timer}
          label={t(isDue ? 'start' : 'repeat')}
          onPress={() => navigation.navigate('FitnessCheck')}
          className="mt-1"
        />
      )}
    </SummaryCard>
  );
}
