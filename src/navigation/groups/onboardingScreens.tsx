import {OnboardingScreen} from '../../screens/onboarding/OnboardingScreen';
import {Stack} from '../navigators';

export type OnboardingParamList = {
  Onboarding: undefined;
};

export const onboardingScreens = (
  <>
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
  </>
);
