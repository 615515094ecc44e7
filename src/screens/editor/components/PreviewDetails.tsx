import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentItem} from '../../../api/content';
import {Badge} from '../../../components/Badge';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {SessionFacts} from '../../../components/SessionFacts';
import {Text} from '../../../components/Text';
import {formatConditions} from '../../../utils/contentDetails';

export function PreviewDetails({item}: {item: ContentItem}) {
  const {t} = useTranslation(['common', 'editor']);
  // A video has no duration until its file is ready.
  const hasFacts = item.kind === 'video' && item.durationSec !== null;
  const conditions = formatConditions(item.contraindications);
  return (
    <>
      <View className="gap-2 px-1 pt-1">
        <View className="flex-row flex-wrap gap-1.5">
          {item.isNew && <Badge tone="new" label={t('badges.new')} />}
          {item.premium && <Badge icon={Lock} label={t('badges.premium')} />}
        </View>
        <Text variant="title">{item.title}</Text>
        {!hasFacts && item.summary !== '' && (
          <Text color="textSecondary">{item.summary}</Text>
        )}
      </View>
      {hasFacts && <SessionFacts content={item} />}
      {conditions !== '' && (
        <NoticeBanner
          tone="warning"
          message={t('editor:preview.unsuitable', {conditions})}
        />
      )}
    </>
  );
}
