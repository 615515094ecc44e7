import {useNavigation} from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {useDismissCoachFollowUp} from '../../../hooks/programmeQueries';
import {getFirstName} from '../../../utils/text';

export function CoachFollowUpNotice({coachName}: {coachName: string | null}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {mutate: dismissNotice, isPending} = useDismissCoachFollowUp();
  return (
    <NoticeBanner
      icon={UserCheck}
      title={
        coachName
          ? t('coachFollowUp.title', {name: getFirstName(coachName)})
          : t('coachFollowUp.titleWithoutName')
      }
      message={t('coachFollowUp.message')}>
      <View className="w-full flex-row flex-wrap gap-2">
        <Button
          isSmall
          label={t('coachFollowUp.dismiss')}
          isBusy={isPending}
          onPress={dismissNotice}
        />
        <Button
          isSmall
          variant="outline"
          label={t('coachFollowUp.openMessages')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Coach'})}
        />
      </View>
    </NoticeBanner>
  );
}
