import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {apiMock} from '../../../jest/apiMock';
import {createProfile, createUser} from '../../../jest/factories';
import {FakeSocket} from '../../../jest/fakes/FakeSocket';
import {navigateTo, renderApp} from '../../../jest/renderApp';
import {createTestServices} from '../../../jest/services';

const user = createUser();
const PROMPT_DUE_STATE = {
  notifications: {
    promptStatus: 'due',
    areRemindersEnabled: true,
    reminderMinuteOfDay: 540,
  },
};

let services, scheduler, unreadCount;

beforeEach(() => {
  services = createTestServices();
  scheduler = services.notificationScheduler;
  unreadCount = 1;
  apiMock.onGet('/profile').reply(200, createProfile({availableDays: [2, 4]}));
  apiMock.onGet('/email-preferences').reply(200, {inactivityReminder: true});
  apiMock
    .onGet(`/threads/${user.threadId}`)
    .reply(() => [200, {id: user.threadId, unreadCount, coachNames: []}]);
});

async function receiveReply() {
  await screen.findByRole('tab', {name: 'Coach, 1 new'});
  unreadCount = 2;
  await act(async () => FakeSocket.latest.emit('changed', 'chat'));
  await screen.findByRole('tab', {name: 'Coach, 2 new'});
}

describe('without permission', () => {
  test('accepting the prompt schedules reminders on the available days', async () => {
    await renderApp({user, services, state: PROMPT_DUE_STATE});

    await userEvent.press(
      await screen.findByRole('button', {name: 'Turn on notifications'}),
    );

    await waitFor(() =>
      expect(scheduler.reminders?.schedule).toEqual({
        weekdays: [2, 4],
        hour: 9,
        minute: 0,
      }),
    );
  });

  test('declining the prompt does not ask the system', async () => {
    await renderApp({user, services, state: PROMPT_DUE_STATE});

    await userEvent.press(await screen.findByRole('button', {name: 'Not now'}));

    expect(scheduler.isPermissionGranted).toBe(false);
  });

  test('a reply shows only the in-app badge', async () => {
    await renderApp({user, services});

    await receiveReply();

    expect(scheduler.shownNotifications).toEqual([]);
  });

  test('a refusal leads to the phone settings', async () => {
    scheduler.grantsRequest = false;
    await renderApp({user, services});
    await navigateTo('NotificationSettings');

    await userEvent.press(
      await screen.findByRole('button', {name: 'Turn on notifications'}),
    );
    await userEvent.press(
      await screen.findByRole('button', {name: 'Open phone settings'}),
    );

    expect(scheduler.hasOpenedSettings).toBe(true);
  });
});

describe('with permission', () => {
  beforeEach(() => {
    scheduler.isPermissionGranted = true;
  });

  test('a reply shows one notification', async () => {
    await renderApp({user, services});

    await receiveReply();

    await waitFor(() =>
      expect(scheduler.shownNotifications).toMatchObject([
        {title: 'Your coach has replied', target: 'chat'},
      ]),
    );
  });

  test('the app icon shows the unread count', async () => {
    await renderApp({user, services});

    await waitFor(() => expect(scheduler.badgeCount).toBe(1));
  });

  test('the tap that launched the app opens its tab', async () => {
    scheduler.simulateTap('programme');

    await renderApp({user, services});

    expect(
      await screen.findByRole('tab', {name: 'Programme', selected: true}),
    ).toBeOnTheScreen();
  });

  test('choosing a time moves the reminders', async () => {
    await renderApp({user, services});
    await navigateTo('NotificationSettings');

    await userEvent.press(await screen.findByText('Remind me at'));
    await userEvent.press(await screen.findByRole('radio', {name: '17:30'}));

    await waitFor(() =>
      expect(scheduler.reminders?.schedule).toMatchObject({
        hour: 17,
        minute: 30,
      }),
    );
  });

  test('turning reminders off cancels them', async () => {
    await renderApp({user, services});
    await waitFor(() => expect(scheduler.reminders).toBeDefined());
    await navigateTo('NotificationSettings');

    await userEvent.press(
      await screen.findByRole('switch', {name: /Session reminders/}),
    );

    await waitFor(() => expect(scheduler.reminders).toBeUndefined());
  });

  test('turning the reminder e-mail off saves the preference', async () => {
    apiMock.onPut('/email-preferences').reply(200, {inactivityReminder: false});
    await renderApp({user, services});
    await navigateTo('NotificationSettings');

    await userEvent.press(
      await screen.findByRole('switch', {name: /Email after a quiet week/}),
    );

    await waitFor(() =>
      expect(apiMock.history.put[0]?.data).toBe('{"inactivityReminder":false}'),
    );
  });

  test('a failed save of the reminder e-mail says why', async () => {
    apiMock.onPut('/email-preferences').networkError();
    await renderApp({user, services});
    await navigateTo('NotificationSettings');

    await userEvent.press(
      await screen.findByRole('switch', {name: /Email after a quiet week/}),
    );

    expect(await screen.findByText(/We couldn’t connect/)).toBeOnTheScreen();
  });
});
