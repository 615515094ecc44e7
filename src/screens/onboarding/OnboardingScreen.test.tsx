import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {getTimeZone} from 'react-native-localize';
import {
  fillField,
  pressButton,
  pressByRole,
} from '../../../jest/accountActions';
import {apiMock, getRequestBodies} from '../../../jest/apiMock';
import {createProfile, createUser} from '../../../jest/factories';
import {
  createPlannedSession,
  createProgramme,
} from '../../../jest/programmeFactories';
import {renderApp, startApp} from '../../../jest/renderApp';
import {navigationRef} from '../../navigation/navigators';

const EMPTY_DRAFT = {
  age: '',
  conditions: [],
  availableDays: [],
  goals: [],
  healthConsent: false,
};
const DRAFT_AT_CONDITIONS = {...EMPTY_DRAFT, age: '68', level: 'beginner'};
const COMPLETE_DRAFT = {
  ...DRAFT_AT_CONDITIONS,
  conditions: ['knee'],
  healthConsent: true,
  availableDays: [1],
  sessionMinutes: 20,
  goals: ['better-sleep'],
};

function renderOnboarding(onboardingDraft = EMPTY_DRAFT) {
  return renderApp({
    user: createUser({hasProfile: false}),
    state: {onboardingDraft},
  });
}

const session = createPlannedSession();

beforeEach(() => {
  apiMock.onPut('/profile').reply(200, createProfile());
  apiMock
    .onGet('/programme')
    .reply(200, createProgramme({sessions: [session], targetCount: 1}));
});

test('saves the answers of all five steps', async () => {
  await renderOnboarding();

  await fillField('Your age', '68');
  await pressButton('Continue');
  await pressByRole('radio', /Intermediate/);
  await pressButton('Continue');
  await pressByRole('checkbox', 'Knee');
  await pressButton('Continue');
  await pressButton('Yes, I agree');
  await pressByRole('checkbox', 'Sunday');
  await pressByRole('radio', '20 minutes');
  await pressButton('Continue');
  await pressByRole('checkbox', 'Better sleep');
  await pressButton('Plan my first week');

  await screen.findByText('Your first week is ready');
  expect(getRequestBodies('put', '/profile')).toEqual([
    {
      birthYear: new Date().getFullYear() - 68,
      level: 'intermediate',
      conditions: ['knee'],
      availableDays: [0],
      sessionMinutes: 20,
      goals: ['better-sleep'],
      healthConsent: true,
      textScale: 'normal',
      timeZone: getTimeZone(),
    },
  ]);
});

test('stays on a step with an invalid answer', async () => {
  await renderOnboarding();
  await fillField('Your age', '17');

  await pressButton('Continue');

  expect(await screen.findByText('Enter an age from 18 to 110.')).toBeVisible();
});

test('resumes at the first incomplete step after a restart', async () => {
  const services = await renderOnboarding();
  await fillField('Your age', '68');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:state')).toContain('\\"68\\"'),
  );
  screen.unmount();

  await startApp(services);

  expect(await screen.findByText('Step 2 of 5')).toBeVisible();
});

test('a system back action shows the previous step with its answer', async () => {
  await renderOnboarding(DRAFT_AT_CONDITIONS);
  await screen.findByText('Step 3 of 5');

  navigationRef.goBack();

  expect(await screen.findByRole('radio', {name: /Beginner/})).toBeChecked();
});

test('does not continue without consent', async () => {
  await renderOnboarding({...COMPLETE_DRAFT, healthConsent: false});
  await screen.findByText('Step 3 of 5');
  await pressButton('Continue');

  await pressButton('Not now');

  expect(await screen.findByText('Step 3 of 5')).toBeVisible();
});

test('a heart condition requires the doctor question to be answered', async () => {
  await renderOnboarding(DRAFT_AT_CONDITIONS);
  await pressByRole('checkbox', 'Heart');

  await pressButton('Continue');

  expect(await screen.findByText(/answer the doctor question/)).toBeVisible();
});

test('keeps the answers and shows the error if saving fails', async () => {
  apiMock.onPut('/profile').networkError();
  await renderOnboarding(COMPLETE_DRAFT);

  await pressButton('Plan my first week');

  await screen.findByText(/We couldn’t connect/);
  expect(screen.getByRole('checkbox', {name: 'Better sleep'})).toBeChecked();
});

test('shows the first week until the member goes to Home', async () => {
  await renderOnboarding(COMPLETE_DRAFT);
  await pressButton('Plan my first week');
  await screen.findByText(session.content.title);
  expect(screen.queryByRole('tab')).toBeNull();

  await pressButton('Go to Home');
  await pressButton('Not now');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});

test('"Change my answers" returns to the first step', async () => {
  await renderOnboarding(COMPLETE_DRAFT);
  await pressButton('Plan my first week');

  await pressButton('Change my answers');

  expect(await screen.findByLabelText('Your age')).toHaveDisplayValue('68');
});
