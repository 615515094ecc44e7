import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {i18n} from '../../i18n/i18n';
import {listReminderTimes} from './listReminderTimes';
import {
  NOTIFICATION_TARGETS,
  type NotificationContent,
  type NotificationScheduler,
  type TapListener,
  type WeeklySchedule,
} from './NotificationScheduler';
import {TapDispatcher} from './TapDispatcher';

type ChannelId = 'reminders' | 'messages';

// Notifee rejects a trigger whose time passes while the earlier ones are being created.
const MIN_LEAD_TIME_MS = 10_000;

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function createChannel(id: ChannelId): Promise<void> {
  await notifee.createChannel({
    id,
    name: i18n.t(`notificationChannels:${id}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

function buildNotification(
  id: string,
  channelId: ChannelId,
  {title, body, target}: NotificationContent,
): Notification {
  return {
    id,
    title,
    body,
    data: {target},
    // Without pressAction a tap does not open the app.
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

// RepeatFrequency.WEEKLY adds 168 hours on Android, which shifts the local time at a
// daylight saving change, so every occurrence is its own trigger.
async function replaceTriggers(
  schedule: WeeklySchedule,
  content: NotificationContent,
): Promise<void> {
  await notifee.cancelTriggerNotifications();
  await createChannel('reminders');
  const times = listReminderTimes(
    schedule,
    new Date(Date.now() + MIN_LEAD_TIME_MS),
  );
  await Promise.all(
    times.map((time, index) =>
      notifee.createTriggerNotification(
        buildNotification(`reminder-${index}`, 'reminders', content),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: time.getTime(),
          // An inexact alarm fires in Doze mode and needs no exact-alarm permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      ),
    ),
  );
}

export class NotifeeNotificationScheduler implements NotificationScheduler {
  private readonly tapDispatcher = new TapDispatcher();
  private lastUpdate = Promise.resolve();

  /** Construct this while the entry module loads: Notifee needs its background handler by then. */
  constructor() {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
    // iOS reports the tap that launched the app as an event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => this.handleTap(initial?.notification));
    }
  }

  async hasPermission(): Promise<boolean> {
    return isAuthorized(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<boolean> {
    return isAuthorized(await notifee.requestPermission());
  }

  openSettings(): Promise<void> {
    return Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings();
  }

  replaceReminders(
    schedule: WeeklySchedule,
    content: NotificationContent,
  ): Promise<void> {
    return this.enqueueUpdate(() => replaceTriggers(schedule, content));
  }

  async showNotification(content: NotificationContent): Promise<void> {
    await createChannel('messages');
    await notifee.displayNotification(
      buildNotification(content.target, 'messages', content),
    );
  }

  setBadgeCount(count: number): Promise<void> {
    return notifee.setBadgeCount(count);
  }

  async cancelAll(): Promise<void> {
    await this.enqueueUpdate(() => notifee.cancelAllNotifications());
    await notifee.setBadgeCount(0);
  }

  setTapListener(listener: TapListener): () => void {
    return this.tapDispatcher.setListener(listener);
  }

  /** Runs updates in order, so that one which is still creating triggers cannot undo a later one. */
  private enqueueUpdate(update: () => Promise<void>): Promise<void> {
    this.lastUpdate = this.lastUpdate.then(update, update);
    return this.lastUpdate;
  }

  private handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS) {
      this.handleTap(detail.notification);
    }
  }

  private handleTap(notification: Notification | undefined): void {
    const target = NOTIFICATION_TARGETS.find(
      known => known === notification?.data?.target,
    );
    if (target) {
      this.tapDispatcher.dispatchTap(target);
    }
  }
}
