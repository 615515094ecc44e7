import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ActivityDays} from '../../api/progress';
import {Text} from '../Text';

interface ActivityDaysRowProps {
  name: string;
  days: ActivityDays;
}

export function ActivityDaysRow({
  name,
  days: {dayCount, recommendedDayCount},
}: ActivityDaysRowProps) {
  const {t} = useTranslation('progress', {keyPrefix: 'days'});
  const isReached = dayCount >= (recommendedDayCount ?? Infinity);
  const value =
    recommendedDayCount === null || dayCount > recommendedDayCount
      ? t('count', {count: dayCount})
      : t('countOfTarget', {dayCount, recommendedDayCount});
  const fillClassName = isReached ? 'bg-success' : 'bg-primary';
  const segmentCount = Math.max(recommendedDayCount ?? 1, dayCount);
  return (
    <View
      accessible
      role="img"
      aria-label={t('description', {name, value})}
      className="gap-1.5 pb-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="bodyStrong" color={isReached ? 'success' : 'primary'}>
          {value}
        </Text>
      </View>
      <View className="flex-row gap-1.5">
        {Array.from({length: segmentCount}, (_, index) => (
          <View
            key={index}
            className={`h-3.5 flex-1 rounded-full ${index < dayCount ? fillClassName : 'bg-border'}`}
          />
        ))}
      </View>
    </View>
  );
}
