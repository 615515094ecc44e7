import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function ProgrammeScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Programme" />
    </ScrollScreen>
  );
}
