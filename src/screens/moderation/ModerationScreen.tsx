import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function ModerationScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Moderation" />
    </ScrollScreen>
  );
}
