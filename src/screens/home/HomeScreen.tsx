import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function HomeScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Home" />
    </ScrollScreen>
  );
}
