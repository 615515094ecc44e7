import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../api/profile';
import {AnswerError} from '../../../components/questionnaire/AnswerError';
import {QuestionnaireStep} from '../../../components/questionnaire/QuestionnaireStep';
import {RequestError} from '../../../components/RequestError';
import {useProfileUpdateMutation} from '../../../hooks/profileQueries';
import {
  type Answers,
  convertToAnswers,
  convertToProfileChanges,
  findInvalidAnswer,
  hasChangedAnswers,
  type Step,
} from '../../../utils/questionnaire';
import {AvailabilityDialog} from './AvailabilityDialog';
import {SettingsForm} from './SettingsForm';

interface AnswerFormProps {
  step: Step;
  profile: Profile;
}

export function AnswerForm({step, profile}: AnswerFormProps) {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const profileUpdate = useProfileUpdateMutation();
  const [edits, setEdits] = useState<Partial<Answers>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const savedAnswers = convertToAnswers(profile);
  const answers = {...savedAnswers, ...edits};
  const isChanged = hasChangedAnswers(savedAnswers, edits);
  const invalidAnswer = findInvalidAnswer(step, answers);

  function saveEdits() {
    setIsConfirming(false);
    profileUpdate.mutate(convertToProfileChanges(edits));
  }

  function submitForm() {
    if (!isChanged) {
      navigation.goBack();
    } else if (invalidAnswer) {
      setIsSubmitted(true);
    } else if (step === 'availability') {
      setIsConfirming(true);
    } else {
      saveEdits();
    }
  }

  return (
    <SettingsForm
      title={t(`answers.${step}`)}
      successMessage={t('answers.saved')}
      mutation={profileUpdate}
      isChanged={isChanged}
      errors={
        <>
          <AnswerError answerName={isSubmitted ? invalidAnswer : null} />
          <RequestError error={profileUpdate.error} />
        </>
      }
      onSubmit={submitForm}>
      <QuestionnaireStep
        step={step}
        answers={answers}
        onChange={changes => setEdits({...edits, ...changes})}
      />
      {isConfirming && (
        <AvailabilityDialog
          profile={profile}
          answers={answers}
          onConfirm={saveEdits}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </SettingsForm>
  );
}
