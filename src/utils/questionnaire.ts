import dayjs from 'dayjs';
import type {Profile, ProfileChanges} from '../api/profile';

export const STEPS = [
  'age',
  'level',
  'conditions',
  'availability',
  'goals',
] as const;
export const SESSION_MINUTES = [10, 20, 30, 45] as const;
/** In display order, with 0 for Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
export const MIN_AGE = 18;
export const MAX_AGE = 110;

export type Step = (typeof STEPS)[number];
export type Condition = Profile['conditions'][number];

/** The questionnaire while it is being filled in. */
export interface Answers
  extends
    Pick<Profile, 'conditions' | 'availableDays' | 'goals'>,
    Partial<Pick<Profile, 'level' | 'medicalClearance' | 'sessionMinutes'>> {
  /** The text of the age field. */
  age: string;
}

export function getAge(birthYear: number): number {
  return dayjs().year() - birthYear;
}

function getBirthYear(age: string): number {
  return dayjs().year() - Number(age);
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}

/** `none` and the other conditions exclude each other. */
export function toggleCondition(
  conditions: Condition[],
  condition: Condition,
): Condition[] {
  const compatibleConditions = conditions.filter(
    other => (other === 'none') === (condition === 'none'),
  );
  return toggleValue(compatibleConditions, condition);
}

/** Returns the first answer of `step` that is missing or invalid, or null. */
export function findInvalidAnswer(
  step: Step,
  answers: Answers,
): keyof Answers | null {
  switch (step) {
    case 'age':
      return Number(answers.age) >= MIN_AGE && Number(answers.age) <= MAX_AGE
        ? null
        : 'age';
    case 'level':
      return answers.level ? null : 'level';
    case 'conditions':
      if (answers.conditions.length === 0) {
        return 'conditions';
      }
      return answers.conditions.includes('heart') &&
        answers.medicalClearance === undefined
        ? 'medicalClearance'
        : null;
    case 'availability':
      if (answers.availableDays.length === 0) {
        return 'availableDays';
      }
      return answers.sessionMinutes ? null : 'sessionMinutes';
    case 'goals':
      return answers.goals.length > 0 ? null : 'goals';
  }
}

export function convertToAnswers(profile: Profile): Answers {
  const {level, conditions, availableDays, sessionMinutes, goals} = profile;
  return {
    age: String(getAge(profile.birthYear)),
    level,
    conditions,
    medicalClearance: conditions.includes('heart')
      ? profile.medicalClearance
      : undefined,
    availableDays,
    sessionMinutes,
    goals,
  };
}

export function convertToProfileChanges({
  age,
  ...otherAnswers
}: Partial<Answers>): ProfileChanges {
  return age === undefined
    ? otherAnswers
    : {...otherAnswers, birthYear: getBirthYear(age)};
}

/** Whether `edits` differ from `answers`. The order of a list's items is ignored. */
export function hasChangedAnswers(
  answers: Answers,
  edits: Partial<Answers>,
): boolean {
  const serialise = (answer: unknown) => String([answer].flat().sort());
  return (Object.keys(edits) as (keyof Answers)[]).some(
    name => serialise(edits[name]) !== serialise(answers[name]),
  );
}
