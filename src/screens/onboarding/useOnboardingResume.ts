import {useEffect, useState} from 'react';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/store';
import {findInvalidAnswer, STEPS} from '../../utils/questionnaire';

/** When the first step mounts, stacks the later ones on it, up to the first that is incomplete. */
export function useOnboardingResume({
  navigation,
  route,
}: RootScreenProps<'Onboarding'>): void {
  const draft = useAppSelector(state => state.onboardingDraft);
  const [initialDraft] = useState(draft);
  const {stepIndex} = route.params;

  useEffect(() => {
    if (stepIndex > 0) {
      return;
    }
    for (const [index, step] of STEPS.slice(0, -1).entries()) {
      const lacksConsent = step === 'conditions' && !initialDraft.healthConsent;
      if (lacksConsent || findInvalidAnswer(step, initialDraft)) {
        return;
      }
      navigation.navigate('Onboarding', {stepIndex: index + 1});
    }
  }, [initialDraft, navigation, stepIndex]);
}
