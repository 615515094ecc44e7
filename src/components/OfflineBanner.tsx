import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsOnline} from '../hooks/useIsOnline';
import {NoticeBanner} from './NoticeBanner';

/** Renders nothing while online. `message` says what still works. */
export function OfflineBanner({message}: {message?: string}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? null : t('offline.lead'));
  return isOnline ? null : (
    <NoticeBanner
      tone="offline"
      lead={t('offline.lead')}
      message={message ?? t('offline.savedCopy')}
    />
  );
}
