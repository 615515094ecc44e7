export const NOTIFICATION_TARGETS = ['chat', 'programme', 'inbox'] as const;

export type NotificationTarget = (typeof NOTIFICATION_TARGETS)[number];

export type TapListener = (target: NotificationTarget) => void;

/** The lock screen shows this, so it must hold no health answer and no message text. */
export interface NotificationContent {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface WeeklySchedule {
  /** 0 is Sunday. */
  weekdays: readonly number[];
  /** In the device's time zone. */
  hour: number;
  minute: number;
}

export interface NotificationScheduler {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether permission is granted. After a refusal the system shows no prompt. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /**
   * Replaces all reminders with the next occurrences of `schedule`, about seven weeks' worth
   * or more. Call it on every launch to extend them. Empty `weekdays` cancels them.
   */
  replaceReminders(
    schedule: WeeklySchedule,
    content: NotificationContent,
  ): Promise<void>;
  /** Replaces a notification that is still shown for the same target. */
  showNotification(content: NotificationContent): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes reminders, shown notifications and the badge. */
  cancelAll(): Promise<void>;
  /**
   * Sets the one tap listener and returns the function that removes it. A tap that arrived
   * while there was none, such as the one that launched the app, is delivered at once.
   */
  setTapListener(listener: TapListener): () => void;
}
