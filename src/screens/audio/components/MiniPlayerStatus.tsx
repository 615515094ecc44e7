import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';
import type {MediaPlayback} from '../../../hooks/useMediaPlayback';
import {usePlaybackPosition} from '../../../hooks/usePlaybackPosition';
import {formatPlaybackTime} from '../../../utils/format';

export function MiniPlayerStatus({playback}: {playback: MediaPlayback}) {
  const {t} = useTranslation(['spaces', 'player']);
  const {status, timeline, durationSec} = playback;
  const positionSec = usePlaybackPosition(timeline);
  return (
    <Text variant="caption" color="onInverse" maxScale={1.4}>
      {status === 'ready'
        ? t('player:timeline.value', {
            position: formatPlaybackTime(positionSec),
            duration: formatPlaybackTime(durationSec),
          })
        : t(`audio.status.${status}`)}
    </Text>
  );
}
