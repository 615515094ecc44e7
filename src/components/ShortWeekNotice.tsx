import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Programme} from '../api/programme';
import {Button} from './Button';
import {NoticeBanner} from './NoticeBanner';

/** Renders nothing for a full week. */
export function ShortWeekNotice({programme}: {programme: Programme}) {
  const {t} = useTranslation('programme');
  const navigation = useNavigation();
  const sessionCount = programme.sessions.length;
  if (sessionCount >= programme.targetCount) {
    return null;
  }
  return (
    <NoticeBanner
      title={t('shortWeek.title', {count: sessionCount})}
      message={t('shortWeek.message', {count: sessionCount})}>
      <Button
        isSmall
        variant="outline"
        label={t('messageCoach')}
        onPress={() => navigation.navigate('Tabs', {screen: 'Coach'})}
      />
    </NoticeBanner>
  );
}
