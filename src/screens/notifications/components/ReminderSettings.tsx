import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {OptionSheet} from '../../../components/OptionSheet';
import {SettingsRow} from '../../../components/SettingsRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {notificationSettingsChanged} from '../../../store/notificationsSlice';
import {useAppDispatch, useAppSelector} from '../../../store/store';

const EARLIEST_MINUTE_OF_DAY = 6 * 60;
const INTERVAL_MINUTES = 30;
const TIME_COUNT = 31;

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

const TIME_OPTIONS = Array.from({length: TIME_COUNT}, (_, index) => {
  const value = EARLIEST_MINUTE_OF_DAY + index * INTERVAL_MINUTES;
  return {value, label: formatMinuteOfDay(value)};
});

export function ReminderSettings() {
  const {t} = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const {areRemindersEnabled, reminderMinuteOfDay} = useAppSelector(
    state => state.notifications,
  );
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  return (
    <>
      <Card>
        <SwitchRow
          label={t('reminders.label')}
          description={t('reminders.description')}
          value={areRemindersEnabled}
          onValueChange={value =>
            dispatch(notificationSettingsChanged({areRemindersEnabled: value}))
          }
        />
      </Card>
      {areRemindersEnabled && (
        <SettingsRow
          icon={Clock}
          label={t('reminders.time')}
          value={formatMinuteOfDay(reminderMinuteOfDay)}
          onPress={() => setIsChoosingTime(true)}
        />
      )}
      <OptionSheet
        isVisible={isChoosingTime}
        title={t('reminders.timeTitle')}
        options={TIME_OPTIONS}
        value={reminderMinuteOfDay}
        onChange={value =>
          dispatch(notificationSettingsChanged({reminderMinuteOfDay: value}))
        }
        onClose={() => setIsChoosingTime(false)}
      />
    </>
  );
}
