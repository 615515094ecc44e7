import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function MembersScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Members" />
    </ScrollScreen>
  );
}
