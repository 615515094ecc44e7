import {createProfile} from '../../jest/factories';
import {
  convertToAnswers,
  findInvalidAnswer,
  hasChangedAnswers,
  toggleCondition,
} from './questionnaire';

const answers = convertToAnswers(createProfile({availableDays: [1, 3]}));

test.each([
  [['knee', 'hip'], 'none', ['none']],
  [['none'], 'knee', ['knee']],
  [['knee'], 'hip', ['knee', 'hip']],
  [['knee', 'hip'], 'knee', ['hip']],
  [['none'], 'none', []],
])('toggleCondition(%j, %j) is %j', (conditions, condition, expected) => {
  expect(toggleCondition(conditions, condition)).toEqual(expected);
});

test.each([
  ['age', {age: ''}, 'age'],
  ['age', {age: '18'}, null],
  ['age', {age: '110'}, null],
  ['age', {age: '111'}, 'age'],
  ['level', {level: undefined}, 'level'],
  ['conditions', {conditions: []}, 'conditions'],
  ['conditions', {conditions: ['heart']}, 'medicalClearance'],
  ['conditions', {conditions: ['heart'], medicalClearance: false}, null],
  ['availability', {availableDays: []}, 'availableDays'],
  ['availability', {sessionMinutes: undefined}, 'sessionMinutes'],
  ['goals', {goals: []}, 'goals'],
])('findInvalidAnswer for %s with %j is %j', (step, edits, expected) => {
  expect(findInvalidAnswer(step, {...answers, ...edits})).toBe(expected);
});

test('hasChangedAnswers ignores the order of a list', () => {
  expect(hasChangedAnswers(answers, {availableDays: [3, 1]})).toBe(false);
});
