import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function CommunityScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Community" />
    </ScrollScreen>
  );
}
