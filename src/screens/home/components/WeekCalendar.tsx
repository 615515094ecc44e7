import dayjs from 'dayjs';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useLocalDate} from '../../../hooks/useLocalDate';
import {useTheme} from '../../../themes/useTheme';
import {DATE_FORMAT} from '../../../utils/programme';

const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

interface WeekCalendarProps {
  weekStart: string;
  completedDates: string[];
}

/** Decorative: the label of the card around it names the completed days. */
export function WeekCalendar({weekStart, completedDates}: WeekCalendarProps) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const today = useLocalDate();
  return (
    <View aria-hidden className="flex-row justify-between">
      {DAY_INDEXES.map(dayIndex => {
        const day = dayjs(weekStart).add(dayIndex, 'day');
        const isToday = day.isSame(today, 'day');
        const isDone = completedDates.includes(day.format(DATE_FORMAT));
        const shortName = isToday ? t('time.today') : day.format('ddd');
        const plainClassName = isToday
          ? 'border-[2.5px] border-primary'
          : 'bg-surface-muted';
        return (
          <View key={dayIndex} className="items-center gap-1">
            <Text
              variant="caption"
              weight="medium"
              color={isToday ? 'primary' : 'textSecondary'}
              maxScale={1.4}>
              {isLargeText ? day.format('dd') : shortName}
            </Text>
            <View
              className={`h-10 w-10 items-center justify-center rounded-full ${isDone ? 'bg-primary' : plainClassName}`}>
              {isDone ? (
                <Icon
                  icon={Check}
                  color="onPrimary"
                  size={20}
                  strokeWidth={2.6}
                />
              ) : (
                <Text
                  variant="label"
                  weight="medium"
                  color={isToday ? 'primary' : 'textPrimary'}
                  maxScale={1.2}>
                  {day.date()}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
