import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Programme} from '../../../api/programme';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {countDoneSessions} from '../../../utils/programme';

/** Replaces the next session once every row is done or skipped. */
export function WeekFinishedCard({programme}: {programme: Programme}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const outcome = countDoneSessions(programme.sessions) > 0 ? 'done' : 'rest';
  return (
    <Card>
      <EmptyState
        scene={outcome === 'done' ? 'sessionComplete' : 'emptyInbox'}
        title={t(`weekEnd.${outcome}Title`)}
        message={t(`weekEnd.${outcome}Message`)}>
        <Button
          variant="outline"
          label={t('weekEnd.action')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Library'})}
        />
      </EmptyState>
    </Card>
  );
}
