import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SessionLogInput} from '../../../api/sessionLogs';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {ScreenTitle} from '../../../components/ScreenTitle';
import {Text} from '../../../components/Text';
import {useCatalogueItem} from '../../../hooks/contentQueries';
import {useTheme} from '../../../themes/useTheme';
import {formatDuration, joinDetails} from '../../../utils/format';

interface RatingHeaderProps {
  log: SessionLogInput;
  onClose(): void;
}

export function RatingHeader({log, onClose}: RatingHeaderProps) {
  const {t} = useTranslation(['player', 'common']);
  const {isExtraLargeText} = useTheme();
  const content = useCatalogueItem(log.contentId);
  return (
    <View className="flex-row items-center gap-3">
      {!log.stoppedEarly && !isExtraLargeText && (
        <View className="h-12 w-12 items-center justify-center rounded-full bg-success">
          <Icon icon={Check} color="surface" strokeWidth={3} />
        </View>
      )}
      <View className="flex-1">
        <ScreenTitle variant="heading">
          {t(log.stoppedEarly ? 'rating.stoppedTitle' : 'rating.doneTitle')}
        </ScreenTitle>
        {content && (
          <Text variant="label" color="textSecondary">
            {joinDetails(
              content.title,
              !log.stoppedEarly && formatDuration(content.durationSec ?? 0),
            )}
          </Text>
        )}
      </View>
      <IconButton
        icon={X}
        accessibilityLabel={t('common:actions.close')}
        onPress={onClose}
      />
    </View>
  );
}
