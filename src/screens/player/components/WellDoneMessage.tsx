import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SceneImage} from '../../../components/SceneImage';
import {Text} from '../../../components/Text';
import {useProgrammeQuery} from '../../../hooks/programmeQueries';
import {countDoneSessions, findSession} from '../../../utils/programme';

export function WellDoneMessage({contentId}: {contentId: string}) {
  const {t} = useTranslation('player');
  const {data: programme} = useProgrammeQuery();
  const isPlanned = programme && findSession(programme, contentId);
  return (
    <View className="grow justify-center gap-2">
      <SceneImage scene="sessionComplete" height={112} />
      <Text variant="bodyStrong" className="text-center">
        {isPlanned
          ? t('rating.wellDoneWithCount', {
              doneCount: countDoneSessions(programme.sessions),
              sessionCount: programme.sessions.length,
            })
          : t('rating.wellDone')}
      </Text>
    </View>
  );
}
