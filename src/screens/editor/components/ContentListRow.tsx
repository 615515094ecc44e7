import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EditorContentRow} from '../../../api/editor';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {ContentImage} from '../../../components/ContentImage';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {formatContentDetails} from '../../../utils/contentDetails';
import {listStatuses} from '../contentList';
import {StatusBadge} from './StatusBadge';

export const ContentListRow = memo(function ContentListRowView({
  item,
}: {
  item: EditorContentRow;
}) {
  const {t} = useTranslation(['editor', 'common']);
  const {isExtraLargeText} = useTheme();
  const navigation = useNavigation();
  return (
    <Card
      padding="compact"
      onPress={() => navigation.navigate('ContentForm', {contentId: item.id})}
      className="flex-row items-center gap-3">
      {!isExtraLargeText && (
        <ContentImage item={item} className="h-[78px] w-24 rounded-thumbnail" />
      )}
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong">{item.title}</Text>
        <Text variant="label" color="textSecondary">
          {formatContentDetails(item) || t(`common:kinds.${item.kind}`)}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {listStatuses(item).map(status => (
            <StatusBadge
              key={status}
              status={status}
              publishedAt={item.publishedAt}
            />
          ))}
          {item.kind === 'video' && !item.hasCaptions && (
            <Badge tone="warning" label={t('list.noCaptions')} />
          )}
          {item.kind === 'audio' && !item.hasTranscript && (
            <Badge tone="warning" label={t('list.noTranscript')} />
          )}
        </View>
      </View>
    </Card>
  );
});
