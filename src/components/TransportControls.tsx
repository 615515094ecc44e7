import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TransportButton} from './TransportButton';

interface TransportControlsProps {
  isPaused: boolean;
  skipSeconds?: number;
  isCompact?: boolean;
  onTogglePaused(): void;
  onSeekBy(offsetSec: number): void;
}

export function TransportControls({
  isPaused,
  skipSeconds = 10,
  isCompact,
  onTogglePaused,
  onSeekBy,
}: TransportControlsProps) {
  const {t} = useTranslation('player', {keyPrefix: 'transport'});
  return (
    <View className="flex-row">
      <TransportButton
        icon={RotateCcw}
        label={t('back', {count: skipSeconds})}
        accessibilityLabel={t('backInFull', {count: skipSeconds})}
        isCompact={isCompact}
        onPress={() => onSeekBy(-skipSeconds)}
      />
      <TransportButton
        isPrimary
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'play' : 'pause')}
        isCompact={isCompact}
        onPress={onTogglePaused}
      />
      <TransportButton
        icon={RotateCw}
        label={t('forward', {count: skipSeconds})}
        accessibilityLabel={t('forwardInFull', {count: skipSeconds})}
        isCompact={isCompact}
        onPress={() => onSeekBy(skipSeconds)}
      />
    </View>
  );
}
