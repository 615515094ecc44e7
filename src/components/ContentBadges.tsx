import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ContentItem} from '../api/content';
import {useContentAccess} from '../hooks/useContentAccess';
import {useOpenContent} from '../hooks/useOpenContent';
import {getConflictingConditions} from '../utils/content';
import {formatConditions} from '../utils/contentDetails';
import {hasNewBadge} from '../utils/contentSelection';
import {Badge} from './Badge';

/** `children` follow the badges on the same line. */
export function ContentBadges({
  item,
  children,
}: PropsWithChildren<{item: ContentItem}>) {
  const {t} = useTranslation(['library', 'common']);
  const {isLocked} = useOpenContent();
  const {conditions} = useContentAccess();
  const conflicts = getConflictingConditions(item, conditions);
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {hasNewBadge(item) && <Badge tone="new" label={t('common:badges.new')} />}
      {isLocked(item) && (
        <Badge icon={Lock} label={t('common:badges.premium')} />
      )}
      {conflicts.length > 0 && (
        <Badge
          tone="warning"
          icon={TriangleAlert}
          label={t('status.unsuitable', {
            conditions: formatConditions(conflicts),
          })}
        />
      )}
      {children}
    </View>
  );
}
