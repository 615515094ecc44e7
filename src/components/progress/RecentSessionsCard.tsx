import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {PastSession} from '../../api/progress';
import {Button} from '../Button';
import {Card} from '../Card';
import {Text} from '../Text';
import {PastSessionRow} from './PastSessionRow';

interface RecentSessionsCardProps {
  sessions: PastSession[];
  memberId?: string;
}

export function RecentSessionsCard({
  sessions,
  memberId,
}: RecentSessionsCardProps) {
  const {t} = useTranslation('progress', {keyPrefix: 'history'});
  const navigation = useNavigation();
  return (
    <Card className="gap-3.5">
      <Text role="heading" variant="subheading">
        {t('recentTitle')}
      </Text>
      {sessions.map(session => (
        <PastSessionRow key={session.id} session={session} />
      ))}
      <Button
        isSmall
        variant="soft"
        label={t('seeAll')}
        onPress={() => navigation.navigate('SessionHistory', {memberId})}
      />
    </Card>
  );
}
