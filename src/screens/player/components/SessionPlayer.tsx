import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StatusBar, View} from 'react-native';
import {useKeepAwake} from '../../../hooks/useKeepAwake';
import type {RootScreenProps} from '../../../navigation/types';
import {useExerciseSession} from '../hooks/useExerciseSession';
import {usePauseWhenHidden} from '../hooks/usePauseWhenHidden';
import {FullScreenControls} from './FullScreenControls';
import {PlaybackOptions} from './PlaybackOptions';
import {PlayerHeader} from './PlayerHeader';
import {PortraitControls} from './PortraitControls';
import {SessionPrompts} from './SessionPrompts';
import {SpeedSheet} from './SpeedSheet';
import {VideoFrame} from './VideoFrame';

type PlayerProps = RootScreenProps<'Player'>;

export function SessionPlayer(params: PlayerProps['route']['params']) {
  const {contentId} = params;
  const navigation = useNavigation<PlayerProps['navigation']>();
  const isFocused = useIsFocused();
  const session = useExerciseSession(params);
  const {playback, isFullScreen} = session;
  const [speed, setSpeed] = useState(1);
  const [isChoosingSpeed, setIsChoosingSpeed] = useState(false);

  useKeepAwake(!playback.isPaused && playback.status !== 'unavailable');
  usePauseWhenHidden(playback.setIsPaused);

  useEffect(() => {
    navigation.setOptions({
      orientation: isFullScreen ? 'landscape' : 'portrait',
      autoHideHomeIndicator: isFullScreen,
    });
  }, [isFullScreen, navigation]);

  useEffect(() => {
    if (playback.status === 'locked') {
      navigation.replace('Paywall', {contentId});
    }
  }, [contentId, navigation, playback.status]);

  const Controls = isFullScreen ? FullScreenControls : PortraitControls;
  return (
    <View className="flex-1 bg-background">
      {isFocused && (
        <StatusBar barStyle="light-content" hidden={isFullScreen} />
      )}
      {!isFullScreen && (
        <PlayerHeader content={playback.content} isDone={session.isDone} />
      )}
      <VideoFrame
        playback={playback}
        speed={speed}
        // If the video ended behind the sheet, iOS could not present the next dialog.
        isSuspended={isChoosingSpeed}
        isFullScreen={isFullScreen}
      />
      <Controls session={session}>
        <PlaybackOptions
          hasCaptions={playback.detail?.captions !== null}
          speed={speed}
          isFullScreen={isFullScreen}
          onChooseSpeed={() => setIsChoosingSpeed(true)}
          onToggleFullScreen={() => session.setIsFullScreen(!isFullScreen)}
        />
      </Controls>
      <SpeedSheet
        isVisible={isChoosingSpeed}
        speed={speed}
        onChange={setSpeed}
        onClose={() => setIsChoosingSpeed(false)}
      />
      <SessionPrompts session={session} />
    </View>
  );
}
