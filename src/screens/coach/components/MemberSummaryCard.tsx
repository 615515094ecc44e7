import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MemberDetail} from '../../../api/coach';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {calculateAge} from '../formatting';

export function MemberSummaryCard({member}: {member: MemberDetail}) {
  const {t} = useTranslation(['coach', 'common']);
  const {isLargeText} = useTheme();
  const {profile} = member;
  const conditions = profile.conditions.filter(id => id !== 'none');
  const facts = [
    [t('member.age'), calculateAge(profile.birthYear)],
    [t('member.level'), t(`common:levels.${profile.level}`)],
    [
      t('member.time'),
      t('member.weeklyTime', {
        dayCount: profile.availableDays.length,
        minutes: profile.sessionMinutes,
      }),
    ],
    [t('member.done'), member.completedSessionCount],
  ];
  const conditionLabels = conditions.map(id => t(`common:conditions.${id}`));
  const badgeGroups = [
    [t('member.conditions'), conditionLabels, 'primary'],
    [
      t('member.goals'),
      profile.goals.map(id => t(`common:goals.${id}`)),
      'neutral',
    ],
  ] as const;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        {facts.map(([label, value]) => (
          <View
            key={label}
            accessible
            className={
              isLargeText
                ? 'w-full flex-row flex-wrap items-center justify-between gap-x-3'
                : ''
            }>
            <Text
              variant={isLargeText ? 'label' : 'caption'}
              color="textSecondary">
              {label}
            </Text>
            <Text
              variant="button"
              className={isLargeText ? 'grow text-right' : ''}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      {badgeGroups.map(([title, labels, tone]) => (
        <View key={title} className="flex-row flex-wrap items-center gap-2">
          <Text variant="label" color="textSecondary">
            {title}
          </Text>
          {labels.map(label => (
            <Badge key={label} label={label} tone={tone} />
          ))}
          {labels.length === 0 && <Badge label={t('member.none')} />}
        </View>
      ))}
      {conditions.includes('heart') && (
        <Badge
          tone={profile.medicalClearance ? 'success' : 'warning'}
          label={t(
            profile.medicalClearance ? 'member.cleared' : 'member.notCleared',
          )}
        />
      )}
    </Card>
  );
}
