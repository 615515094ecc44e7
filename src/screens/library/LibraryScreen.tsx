import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function LibraryScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Library" />
    </ScrollScreen>
  );
}
