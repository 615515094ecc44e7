import {screen} from '@testing-library/react-native';
import {pressButton, pressByRole} from '../../../jest/accountActions';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import {createContentItem, createProfile} from '../../../jest/factories';
import {setConnected} from '../../../jest/network';
import {
  createPlannedSession,
  createProgramme,
} from '../../../jest/programmeFactories';
import {navigateTo, renderApp} from '../../../jest/renderApp';
import {navigationRef} from '../../navigation/navigators';

const session = createPlannedSession({reasons: ['goal-better-balance']});

/** Opens `content`, which is in the catalogue, for a member whose week is `session`. */
async function openDetail(content = session.content, care = {}) {
  const profile = createProfile();
  apiMock.onAny('/profile').reply(200, profile);
  apiMock.onGet('/content').reply(200, {items: [content]}, {etag: '1'});
  apiMock
    .onGet('/programme')
    .reply(200, createProgramme({sessions: [session], care}));
  await renderApp();
  await navigateTo('SessionDetail', {contentId: content.id});
  await screen.findByText('How do you feel today?');
}

function mockAlternative(content) {
  apiMock.onGet(/gentler-alternative$/).reply(200, {content});
}

test('explains why a planned session was chosen', async () => {
  await openDetail();

  expect(await screen.findByText('Suits your knees')).toBeVisible();
  expect(screen.getByText('Better balance is one of your goals')).toBeVisible();
  expect(screen.getByText('Fits your 20 minutes')).toBeVisible();
});

test('starts a planned video that was opened from the Library as its row', async () => {
  await openDetail();

  await pressButton(/^Start$/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Player',
    params: {plannedSessionId: session.id},
  });
});

test.each([
  [
    'a condition',
    {contraindications: ['knee', 'hip']},
    {},
    /recommended for your knees\./,
  ],
  [
    'a painful area',
    {disciplineId: 'hip'},
    {hasOpenFlag: true, painfulAreas: ['hip']},
    /works your hip,/,
  ],
  ['the level', {level: 'active'}, {}, /harder than we’d suggest/],
])(
  'warns when a video does not suit %s',
  async (_, fields, care, expectedText) => {
    await openDetail(createContentItem(fields), care);

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test.each(['heart', 'unwell'])(
  'Start says to speak to a doctor first for the reason %s',
  async doctorFirstReason => {
    await openDetail(session.content, {doctorFirstReason});

    await pressButton(/^Start$/);

    expect(
      await screen.findByRole('button', {name: 'Start anyway'}),
    ).toBeVisible();
    expect(navigationRef.getCurrentRoute().name).toBe('SessionDetail');
  },
);

test('offers Premium in place of Start for a locked video', async () => {
  await openDetail(createContentItem({premium: true}));

  expect(
    screen.getByRole('button', {name: 'Unlock with Premium'}),
  ).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Start$/})).toBeNull();
});

test('shows the offline message, not Premium, for a locked video offline', async () => {
  await openDetail(createContentItem({premium: true}));

  await setConnected(false);

  expect(await screen.findByText(/Videos need a connection/)).toBeVisible();
  expect(screen.getByRole('button', {name: /^Start$/})).toBeDisabled();
  expect(screen.queryByText('Unlock with Premium')).toBeNull();
});

test('shows a session that was marked done offline as done', async () => {
  await openDetail();
  await setConnected(false);

  await pressButton('Mark done');
  await navigateTo('Tabs', {screen: 'Programme'});

  expect(await screen.findByText('1 of 1 done')).toBeVisible();
});

test('offers to put a skipped session back', async () => {
  apiMock
    .onPut(`/sessions/${session.id}/skip`)
    .reply(200, createProgramme({sessions: [{...session, status: 'skipped'}]}));
  await openDetail();

  await pressButton('Skip this session');

  expect(await screen.findByText('Put it back in my week')).toBeVisible();
});

test('suggests a rest or the daily routine if nothing is gentler', async () => {
  mockAlternative(null);
  await openDetail();

  await pressByRole('radio', 'Sore');

  expect(await screen.findByText(/A rest today is fine/)).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'See the daily routine'}),
  ).toBeVisible();
});

test('says so when a swap is refused', async () => {
  mockAlternative(createContentItem({title: 'Seated balance'}));
  apiMock.onPost(/swap$/).reply(409, createErrorBody('swap_unavailable'));
  await openDetail();
  await pressByRole('radio', 'A bit tired');

  await pressButton('Swap for Seated balance');

  expect(
    await screen.findByText(/no longer available to swap/),
  ).toBeOnTheScreen();
});

test('says that a video which left the catalogue is unavailable', async () => {
  await openDetail();

  await navigateTo('SessionDetail', {contentId: 'archived'});

  expect(
    await screen.findByText('This session is no longer available'),
  ).toBeVisible();
});
