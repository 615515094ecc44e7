import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import Clock from 'lucide-react-native/icons/clock';
import type {WaitingThread} from '../../../api/coach';
import {Text} from '../../../components/Text';
import {formatWaitingTime} from '../formatting';
import {PersonRow} from './PersonRow';

const LONG_WAIT_HOURS = 12;

export function WaitingThreadRow({thread}: {thread: WaitingThread}) {
  const navigation = useNavigation();
  const isLongWait =
    dayjs().diff(thread.awaitingSince, 'hour') >= LONG_WAIT_HOURS;
  return (
    <PersonRow
      name={thread.memberName}
      badge={{
        label: formatWaitingTime(thread.awaitingSince),
        icon: Clock,
        tone: isLongWait ? 'warning' : 'neutral',
      }}
      onPress={() => navigation.navigate('CoachThread', {threadId: thread.id})}>
      <Text variant="label" numberOfLines={2}>
        {thread.preview}
      </Text>
    </PersonRow>
  );
}
