import dayjs, {type Dayjs} from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {CalendarDay} from './CalendarDay';

const DAYS_PER_WEEK = 7;
// Every month gets the most rows that one can need, so that the arrows stay under the finger.
const WEEK_COUNT = 6;

/** The weeks, from Monday, that cover the month which starts on `firstDay`. */
function listWeeks(firstDay: Dayjs): Dayjs[][] {
  const daysSinceMonday = (firstDay.day() + 6) % DAYS_PER_WEEK;
  return Array.from({length: WEEK_COUNT}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, dayIndex) =>
      firstDay.add(
        weekIndex * DAYS_PER_WEEK + dayIndex - daysSinceMonday,
        'day',
      ),
    ),
  );
}

interface MonthCalendarProps {
  selectedDay: Dayjs | null;
  /** Receives the local start of the day. */
  onSelect(day: Dayjs): void;
}

export function MonthCalendar({selectedDay, onSelect}: MonthCalendarProps) {
  const {t} = useTranslation('editor', {keyPrefix: 'calendar'});
  const [month, setMonth] = useState((selectedDay ?? dayjs()).startOf('month'));
  const monthName = month.format('MMMM YYYY');
  const weeks = listWeeks(month);
  useAnnouncement(monthName);
  return (
    // The negative margin fits seven 48 dp columns on a 360 dp screen.
    <View className="-mx-3">
      <View className="flex-row items-center gap-2 px-3 pb-3">
        <IconButton
          variant="soft"
          icon={ChevronLeft}
          accessibilityLabel={t('previousMonth')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <Text
          variant="subheading"
          maxScale={1.6}
          className="flex-1 text-center">
          {monthName}
        </Text>
        <IconButton
          variant="soft"
          icon={ChevronRight}
          accessibilityLabel={t('nextMonth')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0].map(day => (
          <Text
            key={day.day()}
            variant="label"
            weight="medium"
            color="textSecondary"
            maxScale={1.4}
            className="flex-1 text-center">
            {day.format('dd')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="h-12 flex-row">
          {week.map(day => (
            <View key={day.day()} className="flex-1 items-center">
              {day.isSame(month, 'month') && (
                <CalendarDay
                  day={day}
                  isSelected={selectedDay?.isSame(day, 'day') ?? false}
                  onPress={() => onSelect(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
