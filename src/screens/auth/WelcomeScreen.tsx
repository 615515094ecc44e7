import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function WelcomeScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Welcome" />
    </ScrollScreen>
  );
}
