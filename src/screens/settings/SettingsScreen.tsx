import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function SettingsScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Account" />
    </ScrollScreen>
  );
}
