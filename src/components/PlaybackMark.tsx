import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {View} from 'react-native';
import {Icon} from './Icon';

/** The play or pause symbol of a card that is itself the button. */
export function PlaybackMark({isPlaying = false}: {isPlaying?: boolean}) {
  return (
    <View
      className={`h-12 w-12 items-center justify-center rounded-full ${isPlaying ? 'bg-primary' : 'bg-primary-soft'}`}>
      <Icon
        icon={isPlaying ? Pause : Play}
        color={isPlaying ? 'onPrimary' : 'primary'}
        size={20}
        isFilled
      />
    </View>
  );
}
