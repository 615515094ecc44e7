/**
 * @jest-environment ./jest/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock} from '../../../jest/apiMock';
import {
  createFitnessTestResult,
  createPastSession,
  createProgress,
} from '../../../jest/progressFactories';
import {navigateTo, renderApp} from '../../../jest/renderApp';

async function renderProgress(overrides) {
  apiMock.onGet('/progress').reply(200, createProgress(overrides));
  await renderApp();
  await navigateTo('Progress');
  await screen.findByText('Strength and balance check');
}

function renderResults(...results) {
  return renderProgress({
    fitnessCheck: {results: results.map(createFitnessTestResult)},
  });
}

test('the first week says what will appear', async () => {
  await renderProgress({recentSessions: []});

  expect(screen.getByText('Your progress starts here')).toBeOnTheScreen();
});

test('the active minutes chart has a text equivalent', async () => {
  await renderProgress();

  expect(
    screen.getByRole('img', {
      name: 'Week of 28 December: 66 minutes. Week of 4 January: 0 minutes. This week: 38 minutes.',
    }),
  ).toBeOnTheScreen();
});

test('the pain summary compares the last rated week with the first', async () => {
  await renderProgress();

  expect(screen.getByText('Down from 5 to 2 out of 10')).toBeOnTheScreen();
});

test('a week without a rating is not read as no pain', async () => {
  await renderProgress();

  expect(
    screen.getByRole('img', {name: /Week of 4 January: no rating\./}),
  ).toBeOnTheScreen();
});

test.each([
  [3, 'Balance: 2 of 3 days this week.'],
  [null, 'Balance: 2 days this week.'],
])(
  'balance days with a recommendation of %s',
  async (recommendedDayCount, name) => {
    await renderProgress({balance: {dayCount: 2, recommendedDayCount}});

    expect(screen.getByRole('img', {name})).toBeOnTheScreen();
  },
);

test.each([
  [10, /the programme favours strength/],
  [11, /average or better/],
])(
  '%d stands are compared with a threshold of 11',
  async (score, expectedText) => {
    await renderResults({score, referenceTable: 'women', threshold: 11});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(/STEADI/)).toBeOnTheScreen();
  },
);

test('without a table, the chair stand shows only the member’s own trend', async () => {
  await renderResults({score: 9}, {score: 12});

  expect(screen.getByText('12 stands now, up from 9')).toBeOnTheScreen();
  expect(screen.queryByText(/of this age/)).toBeNull();
});

test.each(['open-flag', 'uncleared-heart'])(
  'the check cannot be started with status %s',
  async status => {
    await renderProgress({fitnessCheck: {status}});

    expect(screen.getByText(/Let’s leave this until/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /check|again/})).toBeNull();
  },
);

test('the history loads earlier sessions with the cursor', async () => {
  apiMock
    .onGet('/session-logs')
    .reply(({params}) => [
      200,
      params.cursor === 'page-2'
        ? {items: [createPastSession({title: 'Calm yoga'})], nextCursor: null}
        : {items: [createPastSession()], nextCursor: 'page-2'},
    ]);
  await renderProgress();
  await pressButton('See all sessions');

  await pressButton('Show earlier sessions');

  expect(await screen.findByText('Calm yoga')).toBeOnTheScreen();
});
