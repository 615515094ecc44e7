import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentItem} from '../api/content';
import {selectWatchProgress} from '../store/programmeSlice';
import {useAppSelector} from '../store/store';
import {formatDuration} from '../utils/format';
import {Badge} from './Badge';
import {LinearProgress} from './LinearProgress';
import {Text} from './Text';

/** A bar with the time left for an item that was begun, or a badge for one that was finished. */
export function PlaybackProgress({item}: {item: ContentItem}) {
  const {t} = useTranslation('library');
  const progress = useAppSelector(state => selectWatchProgress(state, item.id));
  if (progress?.positionSec) {
    const {positionSec, durationSec} = progress;
    return (
      <View className="w-full flex-row flex-wrap items-center gap-x-2.5">
        <LinearProgress
          progress={positionSec / durationSec}
          className="min-w-12 flex-1"
        />
        <Text variant="caption" weight="medium" color="primary">
          {t('status.timeLeft', {
            duration: formatDuration(durationSec - positionSec),
          })}
        </Text>
      </View>
    );
  }
  return progress?.isWatched ? (
    <Badge
      tone="success"
      icon={Check}
      label={t(item.kind === 'audio' ? 'status.played' : 'status.watched')}
    />
  ) : null;
}
