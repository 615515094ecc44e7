import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../../../components/OptionSheet';

const SPEEDS = [
  {value: 0.75, name: 'slower'},
  {value: 1, name: 'normal'},
  {value: 1.25, name: 'faster'},
] as const;

interface SpeedSheetProps {
  isVisible: boolean;
  speed: number;
  onChange(speed: number): void;
  onClose(): void;
}

export function SpeedSheet({speed, ...sheetProps}: SpeedSheetProps) {
  const {t} = useTranslation('player', {keyPrefix: 'speed'});
  return (
    <OptionSheet<number>
      {...sheetProps}
      title={t('title')}
      value={speed}
      options={SPEEDS.map(({value, name}) => ({
        value,
        label: t(name, {speed: value}),
      }))}
    />
  );
}
