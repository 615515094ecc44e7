import type {Answers} from '../../utils/questionnaire';

export interface StepProps {
  answers: Answers;
  onChange(changes: Partial<Answers>): void;
}
