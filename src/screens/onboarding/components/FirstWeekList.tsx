import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PlannedSession} from '../../../api/programme';
import {Card} from '../../../components/Card';
import {ContentImage} from '../../../components/ContentImage';
import {Divider} from '../../../components/Divider';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {formatSessionDetails} from '../../../utils/programme';

export function FirstWeekList({sessions}: {sessions: PlannedSession[]}) {
  const {t} = useTranslation('onboarding');
  const {isExtraLargeText} = useTheme();
  return (
    <Card padding="compact" className="gap-2.5">
      {sessions.map(({id, content}, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <View accessible className="flex-row items-center gap-3">
            {!isExtraLargeText && (
              <ContentImage
                item={content}
                className="h-[68px] w-[104px] rounded-thumbnail"
              />
            )}
            <View className="flex-1">
              <Text variant="caption" weight="medium" color="primary">
                {t('firstWeek.sessionNumber', {number: index + 1})}
              </Text>
              <Text variant="bodyStrong">{content.title}</Text>
              <Text variant="label" color="textSecondary">
                {formatSessionDetails(content)}
              </Text>
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
