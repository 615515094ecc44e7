import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';

export function OnboardingScreen() {
  return (
    <ScrollScreen background="gradient">
      <ScreenHeader title="Onboarding" />
    </ScrollScreen>
  );
}
