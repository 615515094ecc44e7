import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Text} from '../../../components/Text';
import {useProfileQuery} from '../../../hooks/profileQueries';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useTheme} from '../../../themes/useTheme';
import {joinDetails} from '../../../utils/format';

export function AccountSummary() {
  const {t} = useTranslation(['settings', 'common', 'onboarding']);
  const {displayName, role} = useCurrentUser();
  const {data: profile} = useProfileQuery();
  const {isExtraLargeText} = useTheme();
  return (
    <View className="flex-row items-center gap-3 px-1">
      {!isExtraLargeText && <Avatar name={displayName} size={64} hasRing />}
      <View className="flex-1">
        <Text variant="subheading">{displayName}</Text>
        <Text variant="label">
          {profile
            ? joinDetails(
                t(`common:levels.${profile.level}`),
                t('onboarding:availability.sessionCount', {
                  count: profile.availableDays.length,
                }),
              )
            : t(`roles.${role}`)}
        </Text>
      </View>
    </View>
  );
}
