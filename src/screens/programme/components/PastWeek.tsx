import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Programme} from '../../../api/programme';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {QueryFallback} from '../../../components/QueryFallback';
import {SessionRow} from '../../../components/SessionRow';

interface PastWeekProps {
  query: UseQueryResult<Programme>;
  onReturn(): void;
}

export function PastWeek({query, onReturn}: PastWeekProps) {
  const {t} = useTranslation('programme');
  const navigation = useNavigation();
  const returnButton = (
    <Button
      variant="outline"
      label={t('week.backToCurrent')}
      onPress={onReturn}
    />
  );
  if (!query.data) {
    return (
      <QueryFallback isSection query={query} errorTitle={t('week.loadError')}>
        {returnButton}
      </QueryFallback>
    );
  }
  const {sessions} = query.data;
  return (
    <>
      {sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          hidesPlannedStatus
          onPress={() =>
            navigation.navigate('SessionDetail', {
              contentId: session.content.id,
            })
          }
        />
      ))}
      {sessions.length === 0 && (
        <Card>
          <EmptyState
            scene="emptySearch"
            title={t('week.emptyTitle')}
            message={t('week.emptyMessage')}
          />
        </Card>
      )}
      {returnButton}
    </>
  );
}
