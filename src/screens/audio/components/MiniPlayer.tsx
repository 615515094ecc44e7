import {useNavigation} from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ContentImage} from '../../../components/ContentImage';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useAudioPlayer} from '../../../hooks/useAudioPlayer';
import {shadows} from '../../../themes/colors';
import {useTheme} from '../../../themes/useTheme';
import {MiniPlayerBar} from './MiniPlayerBar';
import {MiniPlayerStatus} from './MiniPlayerStatus';

export function MiniPlayer() {
  const {t} = useTranslation('spaces');
  const {isExtraLargeText} = useTheme();
  const navigation = useNavigation();
  const {track, close} = useAudioPlayer();
  if (!track) {
    return null;
  }
  const {item, playback} = track;
  const {title} = item;
  return (
    <View
      className="gap-2 rounded-card bg-inverse p-2.5 pr-1"
      style={{boxShadow: shadows.floating}}>
      <View className="flex-row items-center gap-1">
        <Pressable
          role="button"
          aria-label={t('audio.open', {title})}
          onPress={() =>
            navigation.navigate('AudioPlayer', {contentId: item.id})
          }
          className="min-h-12 flex-1 flex-row items-center gap-2.5 active:opacity-70">
          {!isExtraLargeText && (
            <ContentImage item={item} className="h-12 w-12 rounded-thumbnail" />
          )}
          <View className="flex-1 px-0.5">
            <Text
              variant="label"
              weight="medium"
              color="onInverse"
              maxScale={1.4}
              numberOfLines={1}>
              {title}
            </Text>
            <MiniPlayerStatus playback={playback} />
          </View>
        </Pressable>
        <IconButton
          isIconFilled
          icon={playback.isPaused ? Play : Pause}
          accessibilityLabel={t(
            playback.isPaused ? 'audio.play' : 'audio.pause',
            {title},
          )}
          onPress={playback.togglePaused}
        />
        <Pressable
          role="button"
          aria-label={t('audio.close')}
          onPress={close}
          className="h-12 w-12 items-center justify-center active:opacity-60">
          <Icon icon={X} color="onInverse" />
        </Pressable>
      </View>
      <MiniPlayerBar playback={playback} />
    </View>
  );
}
