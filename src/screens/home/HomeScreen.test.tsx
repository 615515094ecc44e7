import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../jest/accountActions';
import {apiMock, getRequestBodies} from '../../../jest/apiMock';
import {
  createPlannedSession,
  createProgramme,
} from '../../../jest/programmeFactories';
import {renderApp} from '../../../jest/renderApp';

const followUpQuestion = {id: 'flag-1', kind: 'pain', painArea: 'knee'};

async function openHome(overrides) {
  apiMock.onGet('/programme').reply(200, createProgramme(overrides));
  await renderApp();
}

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

test('gives advice after the answer that the pain is worse', async () => {
  apiMock.onPut('/pain-flags/flag-1/follow-up').reply(204);
  await openHome({care: {followUpQuestion}});

  await pressButton('Worse');

  expect(
    await screen.findByText(/call your local emergency number/),
  ).toBeVisible();
});

test('keeps the next-day question when its answer cannot be sent', async () => {
  apiMock.onPut('/pain-flags/flag-1/follow-up').networkError();
  await openHome({care: {followUpQuestion}});

  await pressButton('Better');

  await screen.findByText(/We couldn’t connect/);
  expect(screen.getByText('How is the pain in your knee today?')).toBeVisible();
});
