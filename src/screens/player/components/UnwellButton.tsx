import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';

export function UnwellButton({onPress}: {onPress(): void}) {
  const {t} = useTranslation('player');
  return (
    <Button
      isSmall
      variant="dangerOutline"
      icon={HeartPulse}
      label={t('unwell.action')}
      onPress={onPress}
    />
  );
}
