import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function SpacesScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Spaces" />
    </ScrollScreen>
  );
}
