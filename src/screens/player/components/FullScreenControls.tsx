import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../../components/Button';
import {SeekBar} from '../../../components/SeekBar';
import {TransportControls} from '../../../components/TransportControls';
import {useTheme} from '../../../themes/useTheme';
import {useAutoHide} from '../hooks/useAutoHide';
import type {ExerciseSession} from '../hooks/useExerciseSession';
import {MarkDoneButton} from './MarkDoneButton';
import {PlaybackMessage} from './PlaybackMessage';
import {UnwellButton} from './UnwellButton';

/** The controls over the picture, which hide during playback. `children` are the option tiles. */
export function FullScreenControls({
  session,
  children,
}: PropsWithChildren<{session: ExerciseSession}>) {
  const {t} = useTranslation('player');
  const {playback} = session;
  const {isExtraLargeText} = useTheme();
  const insets = useSafeAreaInsets();
  const {isHidden, restartTimer} = useAutoHide(
    !playback.isPaused && playback.status === 'ready',
  );
  return (
    <View
      className="flex-1 gap-2 pt-3"
      style={{
        paddingLeft: Math.max(insets.left, 12),
        paddingRight: Math.max(insets.right, 12),
        paddingBottom: Math.max(insets.bottom, 12),
      }}>
      <View className="flex-row justify-between gap-2">
        <UnwellButton onPress={session.reportUnwell} />
        {isHidden ? (
          <Button
            isSmall
            variant="soft"
            icon={SlidersHorizontal}
            label={t('showControls')}
            onPress={restartTimer}
          />
        ) : (
          <MarkDoneButton session={session} />
        )}
      </View>
      <ScrollView contentContainerStyle={{flexGrow: 1, gap: 8}}>
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          className="grow"
          onPress={restartTimer}
        />
        <PlaybackMessage playback={playback} isOverlay />
        {!isHidden && (
          <View
            // At extra-large text the buttons come first, so that they need no scrolling.
            className={`rounded-sheet border border-border bg-surface px-4 pb-2 ${isExtraLargeText ? 'flex-col-reverse pt-2' : ''}`}
            onTouchStart={restartTimer}
            onTouchEnd={restartTimer}>
            <SeekBar
              timeline={playback.timeline}
              durationSec={playback.durationSec}
              onSeek={playback.seekTo}
            />
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <TransportControls
                  isCompact
                  isPaused={playback.isPaused}
                  onTogglePaused={playback.togglePaused}
                  onSeekBy={playback.seekBy}
                />
              </View>
              <View className="flex-1">{children}</View>
            </View>
          </View>
        )}
      </ScrollView>
    </View>
  );
}
