import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PlannedSession} from '../api/programme';
import {useTheme} from '../themes/useTheme';
import {formatSessionDetails} from '../utils/programme';
import {Card} from './Card';
import {ContentImage} from './ContentImage';
import {SessionStatusBadge} from './SessionStatusBadge';
import {Text} from './Text';

interface SessionRowProps {
  session: PlannedSession;
  isNext?: boolean;
  /** Omits "Planned", so that a session which was not done never reads as a failure. */
  hidesPlannedStatus?: boolean;
  onPress?(): void;
}

export function SessionRow({
  session: {order, status, source, content},
  isNext = false,
  hidesPlannedStatus = false,
  onPress,
}: SessionRowProps) {
  const {t} = useTranslation('programme');
  const {isExtraLargeText} = useTheme();
  return (
    <Card
      padding="compact"
      outlineColor={isNext ? 'primary' : undefined}
      onPress={onPress}
      className="flex-row items-center gap-3">
      {!isExtraLargeText && (
        <ContentImage
          item={content}
          className="h-[78px] w-24 rounded-thumbnail"
        />
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" weight="medium" color="textSecondary">
            {t('session.number', {order})}
          </Text>
          {!(hidesPlannedStatus && status === 'planned') && (
            <SessionStatusBadge status={isNext ? 'next' : status} />
          )}
        </View>
        <Text variant="bodyStrong">{content.title}</Text>
        <Text variant="label" color="textSecondary">
          {formatSessionDetails(content)}
        </Text>
        {source === 'coach' && (
          <Text variant="label" weight="medium" color="primary">
            {t('session.coachChoice')}
          </Text>
        )}
      </View>
    </Card>
  );
}
