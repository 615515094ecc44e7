import {View} from 'react-native';
import type {ContentItem} from '../../../api/content';
import {Card} from '../../../components/Card';
import {ContentBadges} from '../../../components/ContentBadges';
import {ContentImage} from '../../../components/ContentImage';
import {Text} from '../../../components/Text';
import {useOpenContent} from '../../../hooks/useOpenContent';
import {useTheme} from '../../../themes/useTheme';
import {formatContentDetails} from '../../../utils/contentDetails';

export function NewContentCard({item}: {item: ContentItem}) {
  const {isLargeText} = useTheme();
  const {openContent} = useOpenContent();
  return (
    <Card
      padding="none"
      onPress={() => openContent(item)}
      className={isLargeText ? 'w-[290px]' : 'w-[232px]'}>
      <ContentImage
        item={item}
        className="aspect-video w-full rounded-t-card"
      />
      <View className="gap-1 p-3">
        <Text variant="bodyStrong">{item.title}</Text>
        <Text variant="label" color="textSecondary">
          {formatContentDetails(item)}
        </Text>
        <ContentBadges item={item} />
      </View>
    </Card>
  );
}
