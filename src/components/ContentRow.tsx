import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import {View} from 'react-native';
import type {ContentItem} from '../api/content';
import {useOpenContent} from '../hooks/useOpenContent';
import {useTheme} from '../themes/useTheme';
import {Card} from './Card';
import {ContentBadges} from './ContentBadges';
import {ContentImage} from './ContentImage';
import {ContentKindTile} from './ContentKindTile';
import {Icon} from './Icon';
import {PlaybackProgress} from './PlaybackProgress';
import {Text} from './Text';

interface ContentRowProps {
  item: ContentItem;
  details: string;
  /** Shows a kind icon in place of the picture, where neighbouring rows would repeat it. */
  hasKindTile?: boolean;
}

export const ContentRow = memo(function ContentRowView({
  item,
  details,
  hasKindTile = false,
}: ContentRowProps) {
  const {isLargeText, isExtraLargeText} = useTheme();
  const {openContent} = useOpenContent();
  const thumbnail = hasKindTile ? (
    <ContentKindTile kind={item.kind} title={item.title} />
  ) : (
    <ContentImage
      item={item}
      className={`h-[84px] rounded-thumbnail ${isLargeText ? 'w-24' : 'w-[124px]'}`}
    />
  );
  return (
    <Card
      padding="compact"
      onPress={() => openContent(item)}
      className="flex-row items-center gap-3">
      {!isExtraLargeText && thumbnail}
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong">{item.title}</Text>
        {details !== '' && (
          <Text variant="label" color="textSecondary">
            {details}
          </Text>
        )}
        <ContentBadges item={item}>
          <PlaybackProgress item={item} />
        </ContentBadges>
      </View>
      {hasKindTile && !isExtraLargeText && (
        <Icon icon={ChevronRight} color="textSecondary" />
      )}
    </Card>
  );
});
