import dayjs from 'dayjs';
import Cake from 'lucide-react-native/icons/cake';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Target from 'lucide-react-native/icons/target';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../api/profile';
import {NavigationHeader} from '../../components/NavigationHeader';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SettingsRow} from '../../components/SettingsRow';
import {SkeletonRows} from '../../components/SkeletonRows';
import {StaleDataBanner} from '../../components/StaleDataBanner';
import {Text} from '../../components/Text';
import {useProfileQuery} from '../../hooks/profileQueries';
import {i18n} from '../../i18n/i18n';
import type {RootScreenProps} from '../../navigation/types';
import {joinDetails} from '../../utils/format';
import {getAge, type Step, STEPS, WEEKDAYS} from '../../utils/questionnaire';

const icons = {
  age: Cake,
  level: Footprints,
  conditions: HeartPulse,
  availability: CalendarCheck,
  goals: Target,
};

function formatAnswer(step: Step, profile: Profile): string {
  switch (step) {
    case 'age':
      return String(getAge(profile.birthYear));
    case 'level':
      return i18n.t(`levels.${profile.level}`);
    case 'conditions':
      return profile.conditions
        .map(condition => i18n.t(`conditions.${condition}`))
        .join(', ');
    case 'availability':
      return joinDetails(
        WEEKDAYS.filter(weekday => profile.availableDays.includes(weekday))
          .map(weekday => dayjs().day(weekday).format('ddd'))
          .join(', '),
        i18n.t('units.minutesShort', {count: profile.sessionMinutes}),
      );
    case 'goals':
      return profile.goals.map(goal => i18n.t(`goals.${goal}`)).join(', ');
  }
}

export function AnswersScreen({navigation}: RootScreenProps<'Answers'>) {
  const {t} = useTranslation('settings');
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  return (
    <ScrollScreen header={<NavigationHeader title={t('answers.title')} />}>
      <StaleDataBanner query={profileQuery} />
      {profile && (
        <Text color="textSecondary" className="px-1">
          {t('answers.introduction')}
        </Text>
      )}
      {profile ? (
        STEPS.map(step => (
          <SettingsRow
            key={step}
            icon={icons[step]}
            label={t(`answers.${step}`)}
            description={formatAnswer(step, profile)}
            onPress={() => navigation.navigate('EditAnswer', {step})}
          />
        ))
      ) : (
        <QueryFallback
          query={profileQuery}
          errorTitle={t('answers.loadError')}
          skeleton={<SkeletonRows leading="avatar" />}
        />
      )}
    </ScrollScreen>
  );
}
