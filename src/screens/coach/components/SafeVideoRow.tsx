import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {ContentItem} from '../../../api/content';
import {Badge} from '../../../components/Badge';
import {ContentImage} from '../../../components/ContentImage';
import {SelectionMark} from '../../../components/SelectionMark';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {formatSessionDetails} from '../../../utils/programme';

interface SafeVideoRowProps {
  video: ContentItem;
  isSelected: boolean;
  isPlanned: boolean;
  onPress(): void;
}

export function SafeVideoRow({
  video,
  isSelected,
  isPlanned,
  onPress,
}: SafeVideoRowProps) {
  const {t} = useTranslation('coach');
  const {isExtraLargeText} = useTheme();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-field py-1.5 active:bg-surface-muted">
      {!isExtraLargeText && (
        <ContentImage item={video} className="h-14 w-20 rounded-thumbnail" />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{video.title}</Text>
        <Text variant="label" color="textSecondary">
          {formatSessionDetails(video)}
        </Text>
        {isPlanned && <Badge label={t('picker.planned')} />}
      </View>
      <SelectionMark shape="radio" isSelected={isSelected} />
    </Pressable>
  );
}
