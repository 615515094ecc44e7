import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Programme} from '../../../api/programme';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Ring} from '../../../components/Ring';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {formatList} from '../../../utils/format';
import {countDoneSessions, formatWeekName} from '../../../utils/programme';
import {WeekCalendar} from './WeekCalendar';

export function WeekCard({programme}: {programme: Programme}) {
  const {t} = useTranslation('home');
  const {isLargeText} = useTheme();
  const navigation = useNavigation();
  const {weekStart, sessions, completedDates} = programme;
  const doneCount = countDoneSessions(sessions);
  const title = formatWeekName(weekStart);
  const summary = t('week.summary', {doneCount, count: sessions.length});
  const days = formatList(
    completedDates.map(date => dayjs(date).format('dddd')),
  );
  const sentences = [
    title,
    summary,
    days && t('week.activeDays', {days}),
    t('week.openProgress'),
  ];
  return (
    <Card
      accessibilityLabel={sentences.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Progress')}
      className="gap-3">
      <View className="flex-row items-center gap-3">
        {sessions.length > 0 && (
          <Ring
            progress={doneCount / sessions.length}
            diameter={isLargeText ? 76 : 62}
            strokeWidth={8}>
            <Text
              aria-hidden
              variant="button"
              maxScale={1.2}>{`${doneCount}/${sessions.length}`}</Text>
          </Ring>
        )}
        <View className="flex-1">
          <View className="flex-row items-center">
            <Text variant="subheading" className="flex-1">
              {title}
            </Text>
            {!isLargeText && (
              <Text variant="label" weight="medium" color="primary">
                {t('week.progress')}
              </Text>
            )}
            <Icon icon={ChevronRight} color="primary" size={20} />
          </View>
          <Text variant="label" color="textSecondary">
            {summary}
          </Text>
        </View>
      </View>
      <WeekCalendar weekStart={weekStart} completedDates={completedDates} />
    </Card>
  );
}
