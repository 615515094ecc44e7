import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentItem} from '../../../api/content';
import type {CareState, PlannedSession} from '../../../api/programme';
import {Button} from '../../../components/Button';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useMarkDone} from '../../../hooks/useMarkDone';
import {useOpenContent} from '../../../hooks/useOpenContent';
import {selectRemainingSeconds} from '../../../store/programmeSlice';
import {useAppSelector} from '../../../store/store';
import {useTheme} from '../../../themes/useTheme';
import {DoctorFirstDialog} from './DoctorFirstDialog';

interface SessionActionsProps {
  content: ContentItem;
  session?: PlannedSession;
  care?: CareState;
}

export function SessionActions({content, session, care}: SessionActionsProps) {
  const {t} = useTranslation('programme');
  const {isLargeText} = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {isLocked} = useOpenContent();
  const markDone = useMarkDone();
  const isPartWatched = useAppSelector(
    state => selectRemainingSeconds(state, content.id) !== null,
  );
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isDone = session?.status === 'done';
  const plannedSessionId = isDone ? undefined : session?.id;
  const doctorFirstReason = care?.doctorFirstReason;
  const startLabel = t(isDone ? 'detail.startAgain' : 'detail.start');

  function openPlayer(): void {
    setIsDialogVisible(false);
    navigation.navigate('Player', {contentId: content.id, plannedSessionId});
  }

  if (isOnline && isLocked(content)) {
    return (
      <Button
        icon={Lock}
        label={t('detail.unlock')}
        onPress={() => navigation.navigate('Paywall', {contentId: content.id})}
      />
    );
  }
  return (
    <View
      className={`gap-2.5 ${isLargeText ? 'flex-col-reverse' : 'flex-row'}`}>
      {!isDone && !isLocked(content) && (
        <Button
          variant="outline"
          label={t('detail.markDone')}
          onPress={() => markDone({content, plannedSessionId})}
        />
      )}
      <Button
        icon={Play}
        isIconFilled
        label={isPartWatched ? t('detail.resume') : startLabel}
        isDisabled={!isOnline}
        onPress={
          doctorFirstReason ? () => setIsDialogVisible(true) : openPlayer
        }
        className="grow"
      />
      {doctorFirstReason && (
        <DoctorFirstDialog
          isVisible={isDialogVisible}
          reason={doctorFirstReason}
          onStart={openPlayer}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </View>
  );
}
