import {listReminderTimes} from '../../../src/native/notifications/listReminderTimes';
import type {
  NotificationContent,
  NotificationScheduler,
  TapListener,
  WeeklySchedule,
} from '../../../src/native/notifications/NotificationScheduler';
import {TapDispatcher} from '../../../src/native/notifications/TapDispatcher';

/** Uses the Notification API. Reminders fire only while the page is open. */
export class BrowserNotificationScheduler implements NotificationScheduler {
  private readonly tapDispatcher = new TapDispatcher();
  private readonly shownNotifications = new Map<string, Notification>();
  private reminderTimer?: number;

  async hasPermission(): Promise<boolean> {
    const {state} = await navigator.permissions.query({name: 'notifications'});
    return state === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    return (await Notification.requestPermission()) === 'granted';
  }

  async openSettings(): Promise<void> {
    // eslint-disable-next-line no-alert -- A page cannot open the browser's settings.
    window.alert('Allow notifications in this browser’s site settings.');
  }

  async replaceReminders(
    schedule: WeeklySchedule,
    content: NotificationContent,
  ): Promise<void> {
    window.clearTimeout(this.reminderTimer);
    const [nextTime] = listReminderTimes(schedule, new Date());
    if (nextTime) {
      this.reminderTimer = window.setTimeout(() => {
        this.showNotification(content);
        this.replaceReminders(schedule, content);
      }, nextTime.getTime() - Date.now());
    }
  }

  async showNotification({
    title,
    body,
    target,
  }: NotificationContent): Promise<void> {
    const notification = new Notification(title, {body, tag: target});
    notification.addEventListener('click', () => {
      window.focus();
      this.tapDispatcher.dispatchTap(target);
    });
    this.shownNotifications.set(target, notification);
  }

  async setBadgeCount(count: number): Promise<void> {
    await navigator.setAppBadge?.(count);
  }

  async cancelAll(): Promise<void> {
    window.clearTimeout(this.reminderTimer);
    this.shownNotifications.forEach(notification => notification.close());
    await this.setBadgeCount(0);
  }

  setTapListener(listener: TapListener): () => void {
    return this.tapDispatcher.setListener(listener);
  }
}
