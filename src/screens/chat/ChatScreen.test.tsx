import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import dayjs from 'dayjs';
import {AccessibilityInfo} from 'react-native';
import {apiMock} from '../../../jest/apiMock';
import {
  createMessage,
  createPage,
  FakeThreadApi,
} from '../../../jest/coachingFactories';
import {createUser} from '../../../jest/factories';
import {FakeSocket} from '../../../jest/fakes/FakeSocket';
import {setConnected} from '../../../jest/network';
import {navigateTo, renderApp, startApp} from '../../../jest/renderApp';
import {MessageBubble} from '../../components/chat/MessageBubble';

jest.mock('../../components/chat/MessageBubble', () => ({
  MessageBubble: jest.fn(
    jest.requireActual('../../components/chat/MessageBubble').MessageBubble,
  ),
}));

const user = createUser();
let threadApi: FakeThreadApi;

beforeEach(() => {
  threadApi = new FakeThreadApi(user.threadId);
});

async function openChat() {
  const services = await renderApp({user});
  await navigateTo('Tabs', {screen: 'Coach'});
  return services;
}

/** Restarts the app once `expectedText` has been stored under `storageKey`. */
async function restartApp(services, storageKey, expectedText) {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(storageKey)).toContain(expectedText),
  );
  screen.unmount();
  await startApp(services);
  await navigateTo('Tabs', {screen: 'Coach'});
}

async function typeMessage(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Write a message'), text);
  await screen.findByDisplayValue(text);
}

async function sendMessage(text: string) {
  await typeMessage(text);
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
}

function getStoredTexts() {
  return threadApi.messages.map(message => message.text);
}

function serveTwoPages() {
  apiMock
    .onGet(`${threadApi.path}/messages`)
    .reply(({params}) => [
      200,
      params.cursor
        ? createPage([createMessage({text: 'Older page'})])
        : createPage([createMessage({text: 'Newest page'})], 'cursor'),
    ]);
}

async function loadOlderPage() {
  fireEvent.press(
    await screen.findByRole('button', {name: 'Show earlier messages'}),
  );
  await screen.findByText('Older page');
}

test('a sent message shows as delivered and awaiting a reply', async () => {
  await openChat();

  await sendMessage('  Good morning ');

  expect(await screen.findByText(/Delivered, awaiting a reply/)).toBeVisible();
  expect(getStoredTexts()).toEqual(['Good morning']);
});

test('each day has one separator', async () => {
  const yesterday = dayjs().subtract(1, 'day').toISOString();
  threadApi.addMessage({sentAt: yesterday});
  threadApi.addMessage({sentAt: yesterday});
  threadApi.addMessage({});

  await openChat();

  expect(await screen.findAllByText('Yesterday')).toHaveLength(1);
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

test('five queued messages arrive once and in order after a restart and a failure', async () => {
  const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
  const refusals = [503];
  threadApi.refuseMessage = text =>
    text === 'Two' ? refusals.pop() : undefined;
  const services = await openChat();
  await setConnected(false);
  for (const text of texts) {
    await sendMessage(text);
  }

  // The key distinguishes the stored outbox entry from the draft that preceded it.
  await restartApp(services, 'persist:state', String.raw`text\":\"Five`);
  await setConnected(true);

  await waitFor(() => expect(getStoredTexts()).toEqual(texts));
  await waitFor(() => expect(screen.queryAllByText('Sending').length).toBe(0));
  expect(refusals).toEqual([]);
  expect(screen.getAllByText(/Delivered/)).toHaveLength(5);
});

test('a reply sent while the socket is down appears after it reconnects', async () => {
  await openChat();
  await screen.findByText('Ask us anything');
  FakeSocket.latest.emit('disconnect', 'transport close');
  threadApi.addMessage({isFromCoach: true, text: 'Yes, gently.'});

  FakeSocket.latest.emit('connect');

  expect(await screen.findByText('Yes, gently.')).toBeVisible();
  expect(screen.getByText(/^Priya, coach/)).toBeVisible();
});

test('a refused message is sent by Retry', async () => {
  threadApi.refuseMessage = () => 422;
  await openChat();
  await sendMessage('Good morning');
  await screen.findByText('Not sent');
  threadApi.refuseMessage = () => undefined;

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText(/Delivered/)).toBeVisible();
});

test('a refused message is deleted after confirming', async () => {
  threadApi.refuseMessage = () => 422;
  await openChat();
  await sendMessage('Good morning');

  fireEvent.press(await screen.findByRole('button', {name: 'Delete'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Yes, delete it'}));

  expect(await screen.findByText('Ask us anything')).toBeVisible();
});

test('a message over the limit is kept and cannot be sent', async () => {
  await openChat();

  await typeMessage('a'.repeat(2001));

  expect(screen.getByText(/keep it to 2000 characters/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('a draft survives a restart', async () => {
  const services = await openChat();
  await typeMessage('Half a thought');

  await restartApp(services, 'persist:state', 'Half a thought');

  expect(await screen.findByDisplayValue('Half a thought')).toBeVisible();
});

test('a keystroke re-renders no message', async () => {
  threadApi.addMessage({});
  await openChat();
  await screen.findByText(/awaiting a reply/);
  expect(MessageBubble).toHaveBeenCalled();
  jest.mocked(MessageBubble).mockClear();

  await typeMessage('H');

  expect(MessageBubble).not.toHaveBeenCalled();
});

test('only the newest page is stored for an offline restart', async () => {
  serveTwoPages();
  const services = await openChat();
  await loadOlderPage();
  await setConnected(false);

  await restartApp(services, 'queries', 'Newest page');

  expect(await screen.findByText('Newest page')).toBeVisible();
  expect(screen.queryByText('Older page')).toBeNull();
});

test('a new reply shows a badge on Home and on the tab', async () => {
  await renderApp({user});
  await waitFor(() =>
    expect(apiMock.history.get.map(({url}) => url)).toContain(threadApi.path),
  );
  threadApi.addMessage({isFromCoach: true});

  FakeSocket.latest.emit('changed', 'chat');

  expect(await screen.findByRole('tab', {name: 'Coach, 1 new'})).toBeVisible();
  expect(screen.getByRole('button', {name: 'Messages, 1 new'})).toBeVisible();
});

test('opening the chat clears the badge', async () => {
  threadApi.addMessage({isFromCoach: true});
  await renderApp({user});

  fireEvent.press(await screen.findByRole('tab', {name: 'Coach, 1 new'}));

  expect(await screen.findByRole('tab', {name: 'Coach'})).toBeVisible();
});

test('a reply is not marked as read while another tab is open', async () => {
  await openChat();
  await screen.findByText('Ask us anything');
  await navigateTo('Tabs', {screen: 'Home'});
  threadApi.addMessage({isFromCoach: true, text: 'Yes, gently.'});

  FakeSocket.latest.emit('changed', 'chat');

  await screen.findByText('Yes, gently.', {includeHiddenElements: true});
  await screen.findByRole('tab', {name: 'Coach, 1 new'});
  expect(threadApi.messages[0].readAt).toBeNull();
});

test('a reply that arrives in the open chat is announced', async () => {
  await openChat();
  await screen.findByText('Ask us anything');
  threadApi.addMessage({isFromCoach: true, text: 'Try the chair version.'});

  FakeSocket.latest.emit('changed', 'chat');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'New message: Try the chair version.',
    ),
  );
});
