import {screen, waitFor} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressByRole,
} from '../../../jest/accountActions';
import {apiMock, createErrorBody} from '../../../jest/apiMock';
import {
  createMemberDetail,
  createMemberFlag,
} from '../../../jest/coachingFactories';
import {createContentItem, createUser} from '../../../jest/factories';
import {navigateTo, renderApp} from '../../../jest/renderApp';

const flag = createMemberFlag({followUpAnswer: 'worse'});
const member = createMemberDetail({flags: [flag]});
const safeVideo = createContentItem({title: 'Calm breathing'});
const programmePath = `/members/${member.id}/programme`;
const resolvePath = `/pain-flags/${flag.id}/resolve`;

function createSession(title: string, status = 'planned') {
  const content = createContentItem({title});
  return {id: title, status, content, effort: null, pain: null};
}

function serveProgramme(version: number, sessions) {
  const programme = {weekStart: '2027-01-11', version, sessions};
  apiMock.onGet(programmePath).reply(200, programme);
  apiMock
    .onPatch(programmePath)
    .reply(({data}) =>
      JSON.parse(data).version === version
        ? [200, programme]
        : [409, createErrorBody('version_conflict')],
    );
}

async function pickSafeVideo(buttonName: string) {
  await pressButton(buttonName);
  await pressByRole('radio', /Calm breathing/);
}

/** Saves the draft, and returns the body of the accepted request. */
async function saveProgramme() {
  await pressButton('Save programme');
  await screen.findByText('Programme saved');
  return JSON.parse(apiMock.history.patch.at(-1).data);
}

async function causeConflict(latestSessions) {
  serveProgramme(2, latestSessions);
  await pressButton('Save programme');
  await screen.findByText('This programme has changed');
  await pressButton('Check the week');
}

async function resolveFlag(note: string) {
  await pressButton('Mark as followed up');
  await fillField('Note for the team (optional)', note);
  await pressButton('Resolve flag');
}

beforeEach(async () => {
  apiMock.onGet(`/members/${member.id}`).reply(200, member);
  apiMock
    .onGet(`/members/${member.id}/safe-videos`)
    .reply(200, {items: [safeVideo], nextCursor: null});
  serveProgramme(1, [createSession('Knees', 'done'), createSession('Hips')]);
  await renderApp({user: createUser({role: 'coach', threadId: null})});
  await navigateTo('CoachMember', {memberId: member.id});
  await screen.findByText('Programme, 11 to 17 January');
});

test('an open flag shows the next-day answer', () => {
  expect(screen.getByText('Next day: feeling worse')).toBeVisible();
});

test('a flag is resolved with its note', async () => {
  apiMock.onPost(resolvePath).reply(200);

  await resolveFlag('Advised two days’ rest');

  await screen.findByText('Flag resolved');
  expect(apiMock.history.post.at(-1).data).toBe(
    JSON.stringify({note: 'Advised two days’ rest'}),
  );
});

test('a failed resolution keeps the note', async () => {
  apiMock.onPost(resolvePath).networkError();

  await resolveFlag('Advised two days’ rest');

  expect(await screen.findByText(/We couldn’t connect/)).toBeVisible();
  expect(screen.getByDisplayValue('Advised two days’ rest')).toBeVisible();
});

test('a done session cannot be swapped', () => {
  expect(screen.queryByRole('button', {name: /remove Knees/})).toBeNull();
});

test('a swap is saved', async () => {
  await pickSafeVideo('Swap or remove Hips');

  expect(await saveProgramme()).toEqual({
    weekStart: '2027-01-11',
    version: 1,
    swaps: [{sessionId: 'Hips', contentId: safeVideo.id}],
    additions: [],
    removals: [],
  });
});

test('an addition is saved', async () => {
  await pickSafeVideo('Add a session');

  expect(await saveProgramme()).toMatchObject({additions: [safeVideo.id]});
});

test('the picker shows the server’s matches for a search', async () => {
  const items = [createContentItem({title: 'Steady steps'})];
  apiMock
    .onGet(`/members/${member.id}/safe-videos`)
    .reply(({params}) => [
      200,
      {items: params.search === 'steps' ? items : [], nextCursor: null},
    ]);
  await pressButton('Add a session');

  await fillField('Search videos', 'steps');

  expect(await screen.findByText('Steady steps')).toBeOnTheScreen();
});

test('a removal is saved', async () => {
  await pressButton('Swap or remove Hips');
  await pressButton('Remove session');

  expect(await saveProgramme()).toMatchObject({removals: ['Hips']});
});

test('a conflict is reported and keeps a change that still applies', async () => {
  await pickSafeVideo('Swap or remove Hips');

  await causeConflict([createSession('Hips'), createSession('Shoulders')]);

  expect(await saveProgramme()).toMatchObject({
    version: 2,
    swaps: [{sessionId: 'Hips', contentId: safeVideo.id}],
    removals: [],
  });
});

test('a conflict drops the swap of a session that has since been done', async () => {
  await pickSafeVideo('Swap or remove Hips');

  await causeConflict([createSession('Hips', 'done')]);

  await waitFor(() => expect(screen.getByText('Hips')).toBeVisible());
  expect(screen.queryByRole('button', {name: 'Save programme'})).toBeNull();
});

test('leaving with unsaved changes asks first', async () => {
  await pickSafeVideo('Add a session');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});
