import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/Button';
import {AnswerError} from '../../components/questionnaire/AnswerError';
import {QuestionnaireStep} from '../../components/questionnaire/QuestionnaireStep';
import {RequestError} from '../../components/RequestError';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SignOutDialog} from '../../components/SignOutDialog';
import {useProfileSaveMutation} from '../../hooks/profileQueries';
import type {RootScreenProps} from '../../navigation/types';
import {onboardingDraftChanged} from '../../store/onboardingDraftSlice';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {
  convertToProfileChanges,
  findInvalidAnswer,
  STEPS,
} from '../../utils/questionnaire';
import {ConsentDialog} from './components/ConsentDialog';
import {StepHeader} from './components/StepHeader';
import {useOnboardingResume} from './useOnboardingResume';

/** One step. Each is a route, so Android's back button and iOS's swipe go to the previous step. */
export function OnboardingScreen({
  navigation,
  route,
}: RootScreenProps<'Onboarding'>) {
  useOnboardingResume({navigation, route});
  const {t} = useTranslation(['onboarding', 'common', 'settings']);
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.onboardingDraft);
  const textScale = useAppSelector(state => state.preferences.textScale);
  const profileSave = useProfileSaveMutation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [dialog, setDialog] = useState<'consent' | 'signOut' | null>(null);

  const {stepIndex} = route.params;
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const invalidAnswer = findInvalidAnswer(step, draft);

  function openNextStep() {
    navigation.navigate('Onboarding', {stepIndex: stepIndex + 1});
  }

  function saveProfile() {
    // Each earlier step has checked its own answers, so none is missing.
    const input = {
      ...convertToProfileChanges(draft),
      textScale,
      timeZone: getTimeZone(),
    } as Schemas['ProfileInput'];
    profileSave.mutate(input, {
      onSuccess: () => navigation.navigate('FirstWeek'),
    });
  }

  function submitStep() {
    setIsSubmitted(true);
    if (invalidAnswer) {
      return;
    }
    Keyboard.dismiss();
    if (step === 'conditions' && !draft.healthConsent) {
      setDialog('consent');
    } else if (isLastStep) {
      saveProfile();
    } else {
      openNextStep();
    }
  }

  return (
    <ScrollScreen
      header={
        <StepHeader
          stepIndex={stepIndex}
          onBack={
            stepIndex > 0 ? navigation.goBack : () => setDialog('signOut')
          }
        />
      }
      footer={
        <>
          <AnswerError answerName={isSubmitted ? invalidAnswer : null} />
          <RequestError error={profileSave.error} />
          <Button
            label={t(isLastStep ? 'finish' : 'common:actions.continue')}
            isBusy={profileSave.isPending}
            onPress={submitStep}
          />
        </>
      }>
      <QuestionnaireStep
        step={step}
        answers={draft}
        onChange={changes => dispatch(onboardingDraftChanged(changes))}
      />
      <ConsentDialog
        isVisible={dialog === 'consent'}
        onAgree={() => {
          dispatch(onboardingDraftChanged({healthConsent: true}));
          setDialog(null);
          openNextStep();
        }}
        onCancel={() => setDialog(null)}
      />
      <SignOutDialog
        isVisible={dialog === 'signOut'}
        message={t('signOutMessage')}
        onCancel={() => setDialog(null)}>
        <Button
          isSmall
          variant="muted"
          label={t('settings:deletion.title')}
          className="self-start"
          onPress={() => {
            setDialog(null);
            navigation.navigate('DeleteAccount');
          }}
        />
      </SignOutDialog>
    </ScrollScreen>
  );
}
