import {useNavigation} from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import type {Programme} from '../../../api/programme';
import {Button} from '../../../components/Button';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {RestrictionNotice} from '../../../components/RestrictionNotice';
import {SessionRow} from '../../../components/SessionRow';
import {ShortWeekNotice} from '../../../components/ShortWeekNotice';
import {getNextSession} from '../../../utils/programme';

export function CurrentWeek({programme}: {programme: Programme}) {
  const {t} = useTranslation(['programme', 'common']);
  const navigation = useNavigation();
  const {care, sessions, pendingLevel} = programme;
  const nextSession = getNextSession(programme);
  return (
    <>
      <RestrictionNotice care={care} />
      {sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          isNext={session === nextSession}
          onPress={() =>
            navigation.navigate('SessionDetail', {
              contentId: session.content.id,
              plannedSessionId: session.id,
            })
          }
        />
      ))}
      <ShortWeekNotice programme={programme} />
      {pendingLevel && (
        <NoticeBanner
          icon={TrendingUp}
          message={t('pendingLevel', {
            level: t(`common:levels.${pendingLevel}`),
          })}
        />
      )}
      <Button
        variant="outline"
        icon={CalendarCog}
        label={t('changeAvailability')}
        onPress={() =>
          navigation.navigate('EditAnswer', {step: 'availability'})
        }
      />
    </>
  );
}
