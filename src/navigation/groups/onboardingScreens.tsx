import {FirstWeekScreen} from '../../screens/onboarding/FirstWeekScreen';
import {OnboardingScreen} from '../../screens/onboarding/OnboardingScreen';
import {DeleteAccountScreen} from '../../screens/settings/DeleteAccountScreen';
import {Stack} from '../navigators';

export type OnboardingParamList = {
  Onboarding: {stepIndex: number};
  FirstWeek: undefined;
};

export const onboardingScreens = (
  <>
    <Stack.Screen
      name="Onboarding"
      component={OnboardingScreen}
      initialParams={{stepIndex: 0}}
      getId={({params}) => String(params.stepIndex)}
    />
    <Stack.Screen name="FirstWeek" component={FirstWeekScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
