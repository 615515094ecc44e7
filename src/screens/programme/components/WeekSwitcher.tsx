import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import type {PlannedSession, Programme} from '../../../api/programme';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {formatWeekRange} from '../../../utils/format';
import {
  addWeeks,
  countDoneSessions,
  formatWeekName,
} from '../../../utils/programme';

interface WeekSwitcherProps {
  weekStart: string;
  bounds: Pick<Programme, 'earliestWeekStart' | 'currentWeekStart'>;
  sessions?: PlannedSession[];
  onSelectWeek(weekStart: string): void;
}

export function WeekSwitcher({
  weekStart,
  bounds,
  sessions = [],
  onSelectWeek,
}: WeekSwitcherProps) {
  const {t} = useTranslation('programme');
  const {isLargeText} = useTheme();

  function moveByWeeks(weekCount: number): void {
    const newWeekStart = addWeeks(weekStart, weekCount);
    AccessibilityInfo.announceForAccessibility(formatWeekName(newWeekStart));
    onSelectWeek(newWeekStart);
  }

  return (
    <Card padding="compact" className="gap-2">
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="soft"
          icon={ChevronLeft}
          accessibilityLabel={t('week.previous')}
          isDisabled={weekStart <= bounds.earliestWeekStart}
          onPress={() => moveByWeeks(-1)}
        />
        <View className="flex-1">
          <Text variant="subheading" role="heading" className="text-center">
            {formatWeekName(weekStart)}
          </Text>
          <Text variant="label" color="textSecondary" className="text-center">
            {formatWeekRange(weekStart, isLargeText ? 'D\u00a0MMM' : 'D MMMM')}
          </Text>
        </View>
        <IconButton
          variant="soft"
          icon={ChevronRight}
          accessibilityLabel={t('week.next')}
          isDisabled={weekStart >= bounds.currentWeekStart}
          onPress={() => moveByWeeks(1)}
        />
      </View>
      {sessions.length > 0 && (
        <View className="flex-row items-center gap-3 px-1.5">
          <View aria-hidden className="flex-1 flex-row gap-1">
            {sessions.map(({id, status}) => (
              <View
                key={id}
                className={`h-2 flex-1 rounded-full ${status === 'done' ? 'bg-primary' : 'bg-border'}`}
              />
            ))}
          </View>
          <Text variant="label" weight="medium">
            {t('week.doneCount', {
              doneCount: countDoneSessions(sessions),
              sessionCount: sessions.length,
            })}
          </Text>
        </View>
      )}
    </Card>
  );
}
