import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {
  apiMock,
  createErrorBody,
  getRequestBodies,
} from '../../../jest/apiMock';
import {setConnected} from '../../../jest/network';
import {
  createPlannedSession,
  createProgramme,
} from '../../../jest/programmeFactories';
import {createProgress} from '../../../jest/progressFactories';
import {renderApp, startApp} from '../../../jest/renderApp';

const followUpQuestion = {id: 'flag-1', kind: 'pain', painArea: 'knee'};

async function openHome(overrides = {}) {
  apiMock.onGet('/programme').reply(200, createProgramme(overrides));
  return renderApp();
}

test('the greeting takes the screen reader focus', async () => {
  const {screenReader} = await openHome();

  await waitFor(() =>
    expect(
      screenReader.moveFocus.mock.lastCall?.[0].props['aria-label'],
    ).toMatch(/^Good \w+, Ann$/),
  );
});

test('offers the first session that is neither done nor skipped', async () => {
  await openHome({
    sessions: ['done', 'skipped', 'planned'].map(status =>
      createPlannedSession({status}),
    ),
  });

  expect(await screen.findByText('Up next • Session 3')).toBeVisible();
});

test('congratulates a member whose week is done', async () => {
  await openHome({sessions: [createPlannedSession({status: 'done'})]});

  expect(await screen.findByText('That’s your week done')).toBeVisible();
});

test('reads out the week’s count and its active days', async () => {
  await openHome({completedDates: ['2027-01-04', '2027-01-06']});

  expect(
    await screen.findByRole('button', {
      name: /0 of 1 session done\. Active on Monday and Wednesday/,
    }),
  ).toBeVisible();
});

test.each(['heart', 'unwell'])(
  'says to speak to a doctor first for the reason %s',
  async doctorFirstReason => {
    await openHome({care: {doctorFirstReason}});

    expect(await screen.findByText('Speak to a doctor first')).toBeVisible();
  },
);

test.each([
  ['Yes, step up', true, /starts on Monday/],
  ['Stay as I am', false, /keep your level/],
])('answers a level offer with "%s"', async (label, accepted, expectedText) => {
  apiMock.onPost('/programme/level-decision').reply(200, createProgramme());
  await openHome({levelOffer: {direction: 'up', level: 'intermediate'}});

  await pressButton(label);

  await screen.findByText(expectedText);
  expect(getRequestBodies('post', '/programme/level-decision')).toEqual([
    {level: 'intermediate', accepted},
  ]);
});

describe('the next-day question', () => {
  const FOLLOW_UP_PATH = '/pain-flags/flag-1/follow-up';
  const QUESTION = 'How is the pain in your knee today?';

  async function answerOffline(label) {
    const services = await openHome({care: {followUpQuestion}});
    await screen.findByText(QUESTION);
    await setConnected(false);
    await pressButton(label);
    return services;
  }

  function waitForAnswer(answer) {
    return waitFor(() =>
      expect(getRequestBodies('put', FOLLOW_UP_PATH)).toEqual([{answer}]),
    );
  }

  beforeEach(() => apiMock.onPut(FOLLOW_UP_PATH).reply(204));

  test('gives advice after the answer that the pain is worse', async () => {
    await openHome({care: {followUpQuestion}});

    await pressButton('Worse');

    expect(
      await screen.findByText(/call your local emergency number/),
    ).toBeVisible();
  });

  test('offline, says that the coach will be told on reconnect', async () => {
    await answerOffline('Worse');

    expect(
      await screen.findByText(/tell your coach when you reconnect/),
    ).toBeVisible();
  });

  test('restricts the programme while "Worse" waits in the outbox', async () => {
    await answerOffline('Worse');

    expect(
      await screen.findByText('We’re keeping things gentle'),
    ).toBeVisible();
  });

  test('withdraws the check while "Worse" waits in the outbox', async () => {
    apiMock.onGet('/progress').reply(200, createProgress());
    await openHome({care: {followUpQuestion}});
    await screen.findByText('Start the check');
    await setConnected(false);

    await pressButton('Worse');

    await waitFor(() =>
      expect(screen.queryByText('Start the check')).toBeNull(),
    );
  });

  test('is not asked again while its answer waits in the outbox', async () => {
    await answerOffline('Better');

    await screen.findByText(/good to hear/);
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('says so if the server refuses the answer', async () => {
    apiMock.onPut(FOLLOW_UP_PATH).reply(404, createErrorBody('not_found'));
    await openHome({care: {followUpQuestion}});

    await pressButton('Worse');

    expect(await screen.findByText(/your coach hasn’t seen it/)).toBeVisible();
    expect(screen.queryByText(/telling your coach/)).toBeNull();
  });

  test('sends an offline answer on reconnect', async () => {
    await answerOffline('Worse');

    await setConnected(true);

    await waitForAnswer('worse');
  });

  test('sends an offline answer after a restart', async () => {
    const services = await answerOffline('Worse');
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('persist:state')).toContain('flag-1'),
    );
    screen.unmount();

    await startApp(services);
    await setConnected(true);

    await waitForAnswer('worse');
  });
});
