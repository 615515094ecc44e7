import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useTranslation} from 'react-i18next';
import {Badge, type BadgeProps} from './Badge';

const appearances = {
  next: {tone: 'filled'},
  planned: {tone: 'neutral'},
  done: {tone: 'success', icon: Check},
  skipped: {tone: 'warning', icon: SkipForward},
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

interface SessionStatusBadgeProps {
  status: keyof typeof appearances;
}

export function SessionStatusBadge({status}: SessionStatusBadgeProps) {
  const {t} = useTranslation('programme');
  return <Badge label={t(`status.${status}`)} {...appearances[status]} />;
}
