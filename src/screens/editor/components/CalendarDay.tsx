import dayjs, {type Dayjs} from 'dayjs';
import {Pressable} from 'react-native';
import {Text} from '../../../components/Text';

interface CalendarDayProps {
  day: Dayjs;
  isSelected: boolean;
  onPress(): void;
}

export function CalendarDay({day, isSelected, onPress}: CalendarDayProps) {
  const borderClassName = dayjs().isSame(day, 'day')
    ? 'border-primary'
    : 'border-transparent';
  const fillClassName = isSelected
    ? 'bg-primary active:bg-primary-pressed'
    : 'active:bg-primary-soft';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={day.format('dddd D MMMM YYYY')}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full border-2 ${borderClassName} ${fillClassName}`}>
      <Text
        variant="bodyStrong"
        maxScale={1.4}
        color={isSelected ? 'onPrimary' : 'textPrimary'}>
        {day.date()}
      </Text>
    </Pressable>
  );
}
