import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function ContentListScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="AddContent" />
    </ScrollScreen>
  );
}
