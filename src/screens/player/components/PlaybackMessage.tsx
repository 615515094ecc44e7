import {useNavigation} from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Captions} from '../../../components/Captions';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import type {MediaPlayback} from '../../../hooks/useMediaPlayback';
import {useAppSelector} from '../../../store/store';

interface PlaybackMessageProps {
  playback: MediaPlayback;
  isOverlay?: boolean;
}

/** Why the video is not playing, or else its captions. */
export function PlaybackMessage({
  playback: {status, detail, timeline, reload},
  isOverlay = false,
}: PlaybackMessageProps) {
  const {t} = useTranslation(['player', 'common']);
  const navigation = useNavigation();
  const areCaptionsOn = useAppSelector(state => state.programme.areCaptionsOn);
  const hasProblem =
    status === 'offline' || status === 'failed' || status === 'unavailable';
  useAnnouncement(hasProblem ? t(`status.${status}.lead`) : null);

  if (hasProblem) {
    return (
      <View className="gap-3 px-4 py-3">
        <NoticeBanner
          tone={status === 'offline' ? 'offline' : 'warning'}
          lead={t(`status.${status}.lead`)}
          message={t(`status.${status}.message`)}
        />
        {status === 'failed' && (
          <Button
            label={t('common:actions.retry')}
            icon={RefreshCw}
            onPress={reload}
          />
        )}
        {status === 'unavailable' && (
          <Button
            label={t('status.unavailable.action')}
            onPress={navigation.goBack}
          />
        )}
      </View>
    );
  }
  return areCaptionsOn && detail?.captions ? (
    <Captions
      webVtt={detail.captions}
      timeline={timeline}
      isOverlay={isOverlay}
    />
  ) : null;
}
