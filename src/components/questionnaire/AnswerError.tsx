import {useTranslation} from 'react-i18next';
import {type Answers, MAX_AGE, MIN_AGE} from '../../utils/questionnaire';
import {FieldError} from '../FieldError';

/** Shown above a step's button, where it stays in view however far the step is scrolled. */
export function AnswerError({answerName}: {answerName: keyof Answers | null}) {
  const {t} = useTranslation('onboarding');
  return (
    <FieldError
      message={
        answerName &&
        t(`errors.${answerName}`, {minAge: MIN_AGE, maxAge: MAX_AGE})
      }
    />
  );
}
