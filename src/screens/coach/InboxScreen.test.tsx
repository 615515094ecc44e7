import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {apiMock} from '../../../jest/apiMock';
import {
  createMemberFlag,
  createPage,
  FakeThreadApi,
} from '../../../jest/coachingFactories';
import {createUser} from '../../../jest/factories';
import {FakeSocket} from '../../../jest/fakes/FakeSocket';
import {renderApp} from '../../../jest/renderApp';

const coach = createUser({role: 'coach', threadId: null, hasProfile: false});
const waitingThread = {
  id: 'thread-id',
  memberName: 'Joyce Mensah',
  awaitingSince: dayjs().subtract(19, 'hour').toISOString(),
  preview: 'Could I swap cardio?',
};

function serveInbox({flags = [], threads = []}) {
  apiMock.onGet('/inbox/flags').reply(200, createPage(flags));
  apiMock.onGet('/inbox/threads').reply(200, createPage(threads));
  apiMock
    .onGet('/inbox/counts')
    .reply(200, {flagCount: flags.length, waitingCount: threads.length});
}

test('flags come before unanswered threads', async () => {
  serveInbox({flags: [createMemberFlag()], threads: [waitingThread]});

  await renderApp({user: coach});

  await screen.findByText('Waiting 19 h');
  const badges = screen.getAllByText(/^(Pain 8|Waiting 19 h)$/);
  expect(badges.map(badge => badge.props.children)).toEqual([
    'Pain 8',
    'Waiting 19 h',
  ]);
});

test('the tab counts flags and unanswered threads', async () => {
  serveInbox({flags: [createMemberFlag()], threads: [waitingThread]});

  await renderApp({user: coach});

  expect(await screen.findByRole('tab', {name: 'Inbox, 2 new'})).toBeVisible();
});

test('an inbox whose flags fail to load does not look empty', async () => {
  serveInbox({});
  apiMock.onGet('/inbox/flags').reply(500);

  await renderApp({user: coach});

  expect(await screen.findByText('We couldn’t load the inbox')).toBeVisible();
});

test('a socket event brings in a new flag', async () => {
  serveInbox({});
  await renderApp({user: coach});
  await screen.findByText('Everyone has had a reply');
  serveInbox({flags: [createMemberFlag({kind: 'unwell', pain: null})]});

  FakeSocket.latest.emit('changed', 'inbox');

  expect(await screen.findByText('Felt unwell')).toBeVisible();
});

test('the inbox refetches after 30 seconds without a socket event', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  serveInbox({});
  await renderApp({user: coach});
  await screen.findByText('Everyone has had a reply');
  serveInbox({flags: [createMemberFlag()]});

  setIntervalSpy.mock.calls
    .filter(([, delay]) => delay === 30_000)
    .forEach(([callback]) => callback());

  expect(await screen.findByText('Pain 8')).toBeVisible();
});

test('“No reply needed” names the last message that the coach saw', async () => {
  serveInbox({threads: [waitingThread]});
  const threadApi = new FakeThreadApi(waitingThread.id);
  const message = threadApi.addMessage({text: 'Thank you'});
  const dismissMessages = jest.fn(() => [204]);
  apiMock.onPost(`${threadApi.path}/dismiss`).reply(dismissMessages);
  await renderApp({user: coach});
  fireEvent.press(await screen.findByText('Joyce Mensah'));

  fireEvent.press(await screen.findByRole('button', {name: 'No reply needed'}));

  await waitFor(() =>
    expect(dismissMessages).toHaveBeenCalledWith(
      expect.objectContaining({
        data: JSON.stringify({lastMessageId: message.id}),
      }),
    ),
  );
});
