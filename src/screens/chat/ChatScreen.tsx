import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function ChatScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Coach" />
    </ScrollScreen>
  );
}
