import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../native/services';
import {useAppSelector} from '../store/store';
import {useHasNotificationPermission} from './notificationQueries';
import {useProfileQuery} from './profileQueries';

/** Keeps the member's scheduled reminders in step with their days, time and time zone. */
export function useReminders(): void {
  const {t} = useTranslation('notifications');
  const {crashReporter, notificationScheduler} = useServices();
  const {data: profile} = useProfileQuery();
  const hasPermission = useHasNotificationPermission();
  const {areRemindersEnabled, reminderMinuteOfDay} = useAppSelector(
    state => state.notifications,
  );

  useEffect(() => {
    if (!profile || !hasPermission) {
      return;
    }
    notificationScheduler
      .replaceReminders(
        {
          weekdays: areRemindersEnabled ? profile.availableDays : [],
          hour: Math.floor(reminderMinuteOfDay / 60),
          minute: reminderMinuteOfDay % 60,
        },
        {
          title: t('reminder.title'),
          body: t('reminder.body'),
          target: 'programme',
        },
      )
      .catch(error => crashReporter.reportError(error));
  }, [
    areRemindersEnabled,
    crashReporter,
    hasPermission,
    notificationScheduler,
    profile,
    reminderMinuteOfDay,
    t,
  ]);
}
