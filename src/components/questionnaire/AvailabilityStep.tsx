import dayjs from 'dayjs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../themes/useTheme';
import {
  SESSION_MINUTES,
  toggleValue,
  WEEKDAYS,
} from '../../utils/questionnaire';
import {Card} from '../Card';
import {ChoiceButton} from '../ChoiceButton';
import {NoticeBanner} from '../NoticeBanner';
import {Text} from '../Text';
import type {StepProps} from './StepProps';

export function AvailabilityStep({
  answers: {availableDays, sessionMinutes},
  onChange,
}: StepProps) {
  const {t} = useTranslation(['onboarding', 'common']);
  const {isLargeText} = useTheme();
  const cellClassName = `p-1 ${isLargeText ? 'w-1/2' : 'w-1/4'}`;
  return (
    <>
      <Card className="gap-3">
        <Text variant="subheading">{t('availability.days')}</Text>
        <View className="-mx-2 -my-1 flex-row flex-wrap">
          {WEEKDAYS.map(weekday => (
            <View key={weekday} className={cellClassName}>
              <ChoiceButton
                isPill
                role="checkbox"
                label={dayjs().day(weekday).format('ddd')}
                accessibilityLabel={dayjs().day(weekday).format('dddd')}
                isSelected={availableDays.includes(weekday)}
                onPress={() =>
                  onChange({availableDays: toggleValue(availableDays, weekday)})
                }
                className="min-h-14"
              />
            </View>
          ))}
        </View>
      </Card>
      <Card className="gap-3">
        <Text variant="subheading">{t('availability.minutes')}</Text>
        <View
          role="radiogroup"
          aria-label={t('availability.minutes')}
          className="-mx-2 -my-1 flex-row flex-wrap">
          {SESSION_MINUTES.map(minutes => (
            <View key={minutes} className={cellClassName}>
              <ChoiceButton
                label={String(minutes)}
                detail={t('availability.minutesUnit')}
                accessibilityLabel={t('common:units.minutes', {count: minutes})}
                isSelected={minutes === sessionMinutes}
                onPress={() => onChange({sessionMinutes: minutes})}
                className="min-h-[76px]"
              />
            </View>
          ))}
        </View>
      </Card>
      {availableDays.length > 0 && sessionMinutes && (
        <NoticeBanner
          icon={CalendarCheck}
          title={t('availability.sessionCount', {count: availableDays.length})}
          message={t('availability.summary', {minutes: sessionMinutes})}
        />
      )}
    </>
  );
}
