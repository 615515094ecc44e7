import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Icon} from './Icon';
import {Text} from './Text';

export function FieldError({message}: {message?: string | null}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" className="flex-row gap-2">
      <Icon icon={CircleAlert} color="danger" size={22} alignWith="label" />
      <Text variant="label" weight="medium" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
