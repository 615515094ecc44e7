import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock, getRequestBodies} from '../../../jest/apiMock';
import {setConnected} from '../../../jest/network';
import {createProgress} from '../../../jest/progressFactories';
import {renderApp} from '../../../jest/renderApp';

const RESULTS_PATH = '/fitness-test-results';
const LEAD_IN_SEC = 5;

jest.useFakeTimers();

beforeEach(() => {
  apiMock.onPost(RESULTS_PATH).reply(200);
});

async function renderCheck(fitnessCheck) {
  apiMock.onGet('/progress').reply(200, createProgress({fitnessCheck}));
  const services = await renderApp();
  await pressButton('Start the check');
  await pressButton('I’m ready');
  return services;
}

async function runTimer(durationSec) {
  await pressButton('Start the timer');
  await screen.findByText('Get ready');
  await act(() =>
    jest.advanceTimersByTimeAsync((LEAD_IN_SEC + durationSec) * 1000),
  );
}

async function waitForResults(expectedResults) {
  await waitFor(() =>
    expect(getRequestBodies('post', RESULTS_PATH)).toMatchObject(
      expectedResults,
    ),
  );
}

test('the screen stays on during the check', async () => {
  const {keepAwake} = await renderCheck();

  expect(keepAwake.isActive).toBe(true);
});

test('the timer counts down after the lead-in', async () => {
  await renderCheck();

  await runTimer(12);

  expect(screen.getByText('18')).toBeOnTheScreen();
});

test('the chair stand is saved with the chosen table before the stances', async () => {
  await renderCheck();
  await runTimer(30);

  await pressButton('More');
  fireEvent.press(screen.getByRole('radio', {name: 'With men'}));
  await screen.findByRole('radio', {name: 'With men', checked: true});
  await pressButton('Save and continue');

  await waitForResults([
    {kind: 'chair-stand', score: 11, referenceTable: 'men'},
  ]);
});

test('no table is offered outside its ages', async () => {
  await renderCheck({hasReferenceAge: false});

  await runTimer(30);

  expect(screen.getByText('How many times did you stand?')).toBeOnTheScreen();
  expect(screen.queryByText('With men')).toBeNull();
});

test('the balance test stops at the first stance that is not held', async () => {
  await renderCheck();
  await pressButton('Skip this test');
  await runTimer(10);
  await pressButton('Yes, I held it');
  await runTimer(4);

  await pressButton('I couldn’t hold it');

  expect(await screen.findByText('Your results')).toBeOnTheScreen();
  await waitForResults([{kind: 'balance', score: 1}]);
});

test('a result measured offline is sent on reconnect', async () => {
  await renderCheck();
  await setConnected(false);
  await pressButton('Skip this test');
  await pressButton('This one doesn’t feel safe');
  await screen.findByText(/send your results when you reconnect/);

  await setConnected(true);

  await waitForResults([{kind: 'balance', score: 0}]);
});
