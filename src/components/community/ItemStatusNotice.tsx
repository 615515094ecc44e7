import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import type {Post} from '../../api/community';
import {NoticeBanner} from '../NoticeBanner';

/** Tells an author why others cannot see their post or comment. */
export function ItemStatusNotice({status}: Pick<Post, 'status'>) {
  const {t} = useTranslation('community');
  return status === 'hidden' || status === 'removed' ? (
    <NoticeBanner
      tone="warning"
      icon={EyeOff}
      message={t(`status.${status}`)}
    />
  ) : null;
}
