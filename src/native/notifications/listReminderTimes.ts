import type {WeeklySchedule} from './NotificationScheduler';

// Notifee allows 50 pending timestamp triggers on Android and 64 on iOS.
const MAX_REMINDER_COUNT = 49;
const HORIZON_DAYS = 12 * 7;

/** Builds each time from local calendar fields, so it is unaffected by daylight saving. */
export function listReminderTimes(
  {weekdays, hour, minute}: WeeklySchedule,
  after: Date,
): Date[] {
  return Array.from(
    {length: HORIZON_DAYS},
    (_, dayOffset) =>
      new Date(
        after.getFullYear(),
        after.getMonth(),
        after.getDate() + dayOffset,
        hour,
        minute,
      ),
  )
    .filter(time => time > after && weekdays.includes(time.getDay()))
    .slice(0, MAX_REMINDER_COUNT);
}
