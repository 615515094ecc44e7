import AudioLines from 'lucide-react-native/icons/audio-lines';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentItem} from '../../../api/content';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {ContentBadges} from '../../../components/ContentBadges';
import {PlaybackMark} from '../../../components/PlaybackMark';
import {PlaybackProgress} from '../../../components/PlaybackProgress';
import {Text} from '../../../components/Text';
import {useAudioPlayer} from '../../../hooks/useAudioPlayer';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useOpenContent} from '../../../hooks/useOpenContent';
import {useTheme} from '../../../themes/useTheme';
import {formatContentLength} from '../../../utils/contentDetails';
import {joinDetails} from '../../../utils/format';

/** Plays and pauses its item without leaving the list. */
export function AudioRow({item}: {item: ContentItem}) {
  const {t} = useTranslation('library');
  const {isExtraLargeText, isLargestText} = useTheme();
  const {track, start} = useAudioPlayer();
  const {isLocked, openContent} = useOpenContent();
  const isOnline = useIsOnline();
  const isLoaded = track?.item.id === item.id;
  const isPlaying = isLoaded && !track.playback.isPaused;

  function handlePress(): void {
    if (isLoaded) {
      track.playback.togglePaused();
    } else if (isOnline && !isLocked(item)) {
      start(item);
    } else {
      openContent(item);
    }
  }

  return (
    <Card
      padding="none"
      onPress={handlePress}
      className={`gap-3 px-4 py-3 ${isLargestText ? '' : 'flex-row items-center'}`}>
      <View className="shrink grow gap-1">
        <Text variant="bodyStrong">{item.title}</Text>
        <Text variant="label" color="textSecondary">
          {joinDetails(
            formatContentLength(item),
            !isExtraLargeText && item.summary,
          )}
        </Text>
        <ContentBadges item={item}>
          {isPlaying ? (
            <Badge
              tone="primary"
              icon={AudioLines}
              label={t('status.playing')}
            />
          ) : (
            <PlaybackProgress item={item} />
          )}
        </ContentBadges>
      </View>
      <PlaybackMark isPlaying={isPlaying} />
    </Card>
  );
}
