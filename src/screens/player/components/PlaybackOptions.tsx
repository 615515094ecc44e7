import CaptionsIcon from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {captionsToggled} from '../../../store/programmeSlice';
import {useAppDispatch, useAppSelector} from '../../../store/store';
import {useTheme} from '../../../themes/useTheme';
import {OptionTile} from './OptionTile';

interface PlaybackOptionsProps {
  hasCaptions: boolean;
  speed: number;
  isFullScreen: boolean;
  onChooseSpeed(): void;
  onToggleFullScreen(): void;
}

export function PlaybackOptions({
  hasCaptions,
  speed,
  isFullScreen,
  onChooseSpeed,
  onToggleFullScreen,
}: PlaybackOptionsProps) {
  const {t} = useTranslation('player', {keyPrefix: 'options'});
  const dispatch = useAppDispatch();
  const {isLargeText} = useTheme();
  const areCaptionsOn =
    useAppSelector(state => state.programme.areCaptionsOn) && hasCaptions;
  const captionsLabel = t(areCaptionsOn ? 'captionsOn' : 'captionsOff');
  const isStacked = isLargeText && !isFullScreen;
  return (
    <View className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
      <OptionTile
        icon={areCaptionsOn ? CaptionsIcon : CaptionsOff}
        label={hasCaptions ? captionsLabel : t('noCaptions')}
        isActive={areCaptionsOn}
        isDisabled={!hasCaptions}
        isRow={isStacked}
        onPress={() => dispatch(captionsToggled())}
      />
      <OptionTile
        icon={Gauge}
        label={t('speed', {speed})}
        isRow={isStacked}
        onPress={onChooseSpeed}
      />
      <OptionTile
        icon={isFullScreen ? Minimize : Maximize}
        label={t(isFullScreen ? 'exitFullScreen' : 'fullScreen')}
        isRow={isStacked}
        onPress={onToggleFullScreen}
      />
    </View>
  );
}
