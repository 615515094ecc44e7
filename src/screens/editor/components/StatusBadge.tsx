import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import type {ListStatus} from '../../../api/editor';
import {Badge} from '../../../components/Badge';
import {formatPublishDate} from '../contentList';

const appearances = {
  draft: {tone: 'neutral', icon: Pencil},
  processing: {tone: 'primary', icon: Hourglass},
  failed: {tone: 'danger', icon: CircleAlert},
  scheduled: {tone: 'primary', icon: CalendarClock},
  published: {tone: 'success', icon: Check},
  archived: {tone: 'neutral', icon: Archive},
} as const;

interface StatusBadgeProps {
  status: ListStatus;
  publishedAt: string | null;
}

export function StatusBadge({status, publishedAt}: StatusBadgeProps) {
  const {t} = useTranslation('editor');
  const label =
    status === 'scheduled'
      ? t('list.scheduledFor', {date: formatPublishDate(publishedAt)})
      : t(`statuses.${status}`);
  return <Badge {...appearances[status]} label={label} />;
}
