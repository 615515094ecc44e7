import type {
  NotificationContent,
  NotificationScheduler,
  NotificationTarget,
  TapListener,
  WeeklySchedule,
} from '../../src/native/notifications/NotificationScheduler';
import {TapDispatcher} from '../../src/native/notifications/TapDispatcher';

export class FakeNotificationScheduler implements NotificationScheduler {
  isPermissionGranted = false;
  /** The user's answer to the permission prompt. */
  grantsRequest = true;
  hasOpenedSettings = false;
  reminders?: {schedule: WeeklySchedule; content: NotificationContent};
  shownNotifications: NotificationContent[] = [];
  badgeCount = 0;
  private readonly tapDispatcher = new TapDispatcher();

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    this.isPermissionGranted = this.grantsRequest;
    return this.isPermissionGranted;
  }

  async openSettings() {
    this.hasOpenedSettings = true;
  }

  async replaceReminders(
    schedule: WeeklySchedule,
    content: NotificationContent,
  ) {
    this.reminders =
      schedule.weekdays.length > 0 ? {schedule, content} : undefined;
  }

  async showNotification(content: NotificationContent) {
    this.shownNotifications.push(content);
  }

  async setBadgeCount(count: number) {
    this.badgeCount = count;
  }

  async cancelAll() {
    this.reminders = undefined;
    this.shownNotifications = [];
    this.badgeCount = 0;
  }

  setTapListener(listener: TapListener) {
    return this.tapDispatcher.setListener(listener);
  }

  simulateTap(target: NotificationTarget) {
    this.tapDispatcher.dispatchTap(target);
  }
}
