import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function InboxScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Inbox" />
    </ScrollScreen>
  );
}
