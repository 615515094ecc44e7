import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {PlaybackControls} from '../../../components/PlaybackControls';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {hasPlaybackFailed} from '../../../hooks/useMediaPlayback';
import {useTheme} from '../../../themes/useTheme';
import type {ExerciseSession} from '../hooks/useExerciseSession';
import {MarkDoneButton} from './MarkDoneButton';
import {PlaybackMessage} from './PlaybackMessage';
import {UnwellButton} from './UnwellButton';

/** The controls below the picture, which never hide. `children` are the option tiles. */
export function PortraitControls({
  session,
  children,
}: PropsWithChildren<{session: ExerciseSession}>) {
  const {playback} = session;
  const {isLargeText} = useTheme();
  const hasFailed = hasPlaybackFailed(playback);
  const bottomInset = useBottomInset();
  return (
    <>
      <ScrollView contentContainerStyle={{flexGrow: 1}}>
        <PlaybackMessage playback={playback} />
        <View className="grow justify-evenly gap-2.5 px-4 pb-2">
          <PlaybackControls playback={playback} />
          {!hasFailed && children}
          {isLargeText && <MarkDoneButton session={session} />}
        </View>
      </ScrollView>
      <View
        className={`px-4 pt-2 ${isLargeText ? 'border-t border-border' : ''}`}
        style={{paddingBottom: Math.max(bottomInset, 12)}}>
        <AdaptiveRow>
          <UnwellButton onPress={session.reportUnwell} />
          {!isLargeText && <MarkDoneButton session={session} />}
        </AdaptiveRow>
      </View>
    </>
  );
}
