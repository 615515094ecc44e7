/**
 * @jest-environment ./jest/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Europe/London"}
 */
import notifee, {
  AuthorizationStatus,
  EventType,
  type TimestampTrigger,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {NotifeeNotificationScheduler} from './NotifeeNotificationScheduler';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const REMINDER = {
  title: 'Time to move',
  body: 'Your session is ready.',
  target: 'programme',
} as const;
const SUNDAYS_AT_NINE = {weekdays: [0], hour: 9, minute: 0};
const CHAT_TAP = {
  type: EventType.PRESS,
  detail: {notification: {data: {target: 'chat'}}},
};

const mockedNotifee = jest.mocked(notifee);

function getTriggers() {
  return mockedNotifee.createTriggerNotification.mock.calls.map(
    ([, trigger]) => trigger as TimestampTrigger,
  );
}

function getTriggerTimes() {
  return getTriggers().map(({timestamp}) => new Date(timestamp).toISOString());
}

function getForegroundHandler() {
  return mockedNotifee.onForegroundEvent.mock.lastCall![0];
}

beforeEach(() => {
  jest.clearAllMocks();
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
  jest.useFakeTimers({now: new Date('2027-03-20T12:00:00Z')});
});

afterEach(() => jest.useRealTimers());

describe('reminders', () => {
  test('09:00 in London stays 09:00 across 28 March 2027', async () => {
    await new NotifeeNotificationScheduler().replaceReminders(
      SUNDAYS_AT_NINE,
      REMINDER,
    );

    expect(getTriggerTimes().slice(0, 3)).toEqual([
      '2027-03-21T09:00:00.000Z',
      '2027-03-28T08:00:00.000Z',
      '2027-04-04T08:00:00.000Z',
    ]);
  });

  test('cancelAll also cancels reminders that are still being created', async () => {
    const scheduler = new NotifeeNotificationScheduler();

    await Promise.all([
      scheduler.replaceReminders(SUNDAYS_AT_NINE, REMINDER),
      scheduler.cancelAll(),
    ]);

    const {cancelAllNotifications, createTriggerNotification} = mockedNotifee;
    expect(cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
      Math.max(...createTriggerNotification.mock.invocationCallOrder),
    );
  });

  test('no trigger repeats, since Android repeats by a fixed interval', async () => {
    await new NotifeeNotificationScheduler().replaceReminders(
      SUNDAYS_AT_NINE,
      REMINDER,
    );

    expect(
      new Set(getTriggers().map(trigger => trigger.repeatFrequency)),
    ).toEqual(new Set([undefined]));
  });

  test('a time that has passed today starts next week', async () => {
    await new NotifeeNotificationScheduler().replaceReminders(
      {weekdays: [6], hour: 9, minute: 30},
      REMINDER,
    );

    expect(getTriggerTimes()[0]).toBe('2027-03-27T09:30:00.000Z');
  });

  test("daily reminders fill seven weeks within Android's limit of 50", async () => {
    await new NotifeeNotificationScheduler().replaceReminders(
      {...SUNDAYS_AT_NINE, weekdays: [0, 1, 2, 3, 4, 5, 6]},
      REMINDER,
    );

    expect(getTriggers()).toHaveLength(49);
  });

  test('no weekdays cancels the earlier reminders and creates none', async () => {
    await new NotifeeNotificationScheduler().replaceReminders(
      {...SUNDAYS_AT_NINE, weekdays: []},
      REMINDER,
    );

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
    expect(getTriggers()).toEqual([]);
  });
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])(
  'authorization status %i gives permission %s',
  async (authorizationStatus, expected) => {
    const settings = await notifee.getNotificationSettings();
    mockedNotifee.requestPermission.mockResolvedValueOnce({
      ...settings,
      authorizationStatus,
    });

    expect(await new NotifeeNotificationScheduler().requestPermission()).toBe(
      expected,
    );
  },
);

test('a shown notification carries its target and opens the app when tapped', async () => {
  await new NotifeeNotificationScheduler().showNotification({
    ...REMINDER,
    target: 'chat',
  });

  expect(mockedNotifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
    data: {target: 'chat'},
    android: {channelId: 'messages', pressAction: {id: 'default'}},
  });
});

test('cancelAll removes the notifications and the badge', async () => {
  await new NotifeeNotificationScheduler().cancelAll();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
  expect(notifee.setBadgeCount).toHaveBeenCalledWith(0);
});

describe('taps', () => {
  const listener = jest.fn();

  test('a foreground tap reaches the listener', () => {
    new NotifeeNotificationScheduler().setTapListener(listener);

    getForegroundHandler()(CHAT_TAP);

    expect(listener.mock.calls).toEqual([['chat']]);
  });

  test('a background tap reaches the listener', async () => {
    new NotifeeNotificationScheduler().setTapListener(listener);

    await mockedNotifee.onBackgroundEvent.mock.lastCall![0](CHAT_TAP);

    expect(listener.mock.calls).toEqual([['chat']]);
  });

  test('the tap that launched the app reaches a later listener once', async () => {
    mockedNotifee.getInitialNotification.mockResolvedValue({
      ...CHAT_TAP.detail,
      pressAction: {id: 'default'},
    });
    const scheduler = new NotifeeNotificationScheduler();
    if (Platform.OS === 'ios') {
      getForegroundHandler()(CHAT_TAP);
    }
    await jest.runAllTimersAsync();

    const removeListener = scheduler.setTapListener(listener);
    removeListener();
    scheduler.setTapListener(listener);

    expect(listener.mock.calls).toEqual([['chat']]);
  });

  test('a dismissal is not a tap', () => {
    new NotifeeNotificationScheduler().setTapListener(listener);

    getForegroundHandler()({...CHAT_TAP, type: EventType.DISMISSED});

    expect(listener).not.toHaveBeenCalled();
  });
});
