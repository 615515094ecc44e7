import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentInput} from '../../../api/editor';
import type {MediaAsset} from '../../../api/media';
import {Badge} from '../../../components/Badge';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {Text} from '../../../components/Text';
import {
  formatConditions,
  formatContentLength,
} from '../../../utils/contentDetails';
import {formatList, joinDetails} from '../../../utils/format';

interface PreviewDetailsProps {
  input: ContentInput;
  media: MediaAsset | undefined;
}

export function PreviewDetails({input, media}: PreviewDetailsProps) {
  const {t} = useTranslation(['common', 'editor']);
  const {disciplineId, spaceId, posture, summary, equipment = []} = input;
  const conditions = formatConditions(input.contraindications);
  const details = joinDetails(
    media && formatContentLength(media),
    disciplineId && t(`disciplines.${disciplineId}`),
    spaceId && t(`spaces.${spaceId}`),
  );
  return (
    <View className="gap-2 px-1 pt-1">
      <Text variant="title">
        {input.title.trim() || t('editor:preview.untitled')}
      </Text>
      {details !== '' && (
        <Text variant="label" color="textSecondary">
          {details}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {input.isNew && <Badge tone="new" label={t('badges.new')} />}
        {input.premium && <Badge icon={Lock} label={t('badges.premium')} />}
        {input.kind === 'video' && (
          <Badge tone="primary" label={t(`levels.${input.level}`)} />
        )}
        {posture && <Badge tone="primary" label={t(`postures.${posture}`)} />}
      </View>
      {Boolean(summary) && <Text color="textSecondary">{summary}</Text>}
      {equipment.length > 0 && (
        <Text>
          {t('editor:preview.equipment', {equipment: formatList(equipment)})}
        </Text>
      )}
      {conditions !== '' && (
        <NoticeBanner
          tone="warning"
          message={t('editor:preview.unsuitable', {conditions})}
        />
      )}
    </View>
  );
}
