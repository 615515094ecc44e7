import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReportedItem} from '../../../api/moderation';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {ItemHeader} from '../../../components/community/ItemHeader';
import {PhotoButton} from '../../../components/community/PhotoButton';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {ReviewButtons} from './ReviewButtons';
import {SuspendButton} from './SuspendButton';

export function ReportedItemCard({item}: {item: ReportedItem}) {
  const {t} = useTranslation('community');
  const {author, reasons} = item;
  const reportCount = reasons.reduce((sum, {count}) => sum + count, 0);
  const reasonSummary = reasons
    .map(({reason, count}) =>
      t('moderation.reasonCount', {reason: t(`reasons.${reason}`), count}),
    )
    .join(', ');

  return (
    <Card className="gap-2.5">
      <ItemHeader author={author} createdAt={item.createdAt}>
        {item.status === 'hidden' ? (
          <Badge
            tone="danger"
            icon={EyeOff}
            label={t('moderation.hiddenBadge', {count: reportCount})}
          />
        ) : (
          <Badge
            tone="warning"
            icon={Eye}
            label={t('moderation.visibleBadge', {count: reportCount})}
          />
        )}
      </ItemHeader>
      {item.postText && (
        <Text variant="label" color="textSecondary">
          {t('moderation.commentOn', {text: item.postText})}
        </Text>
      )}
      <View className="rounded-scale bg-surface-muted px-3.5 py-2.5">
        <Text selectable>{item.text}</Text>
      </View>
      {item.photo && <PhotoButton photo={item.photo} />}
      <View className="flex-row gap-2">
        <Icon icon={Flag} color="danger" size={20} alignWith="label" />
        <Text variant="label" className="flex-1">
          {reasonSummary}
        </Text>
      </View>
      <ReviewButtons item={item} />
      {item.isAuthorSuspended ? (
        <Badge tone="danger" icon={Ban} label={t('suspend.badge')} />
      ) : (
        author && !author.isCoach && <SuspendButton member={author} />
      )}
    </Card>
  );
}
