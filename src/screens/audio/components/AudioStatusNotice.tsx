import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {OfflineBanner} from '../../../components/OfflineBanner';
import type {MediaPlayback} from '../../../hooks/useMediaPlayback';

/** Says why the track is not playing, if the member can act on it. */
export function AudioStatusNotice({playback}: {playback: MediaPlayback}) {
  const {t} = useTranslation(['spaces', 'common', 'errors']);
  switch (playback.status) {
    case 'offline':
      return <OfflineBanner message={t('audio.offlineMessage')} />;
    case 'unavailable':
      return <NoticeBanner tone="warning" message={t('errors:not_found')} />;
    case 'failed':
      return (
        <NoticeBanner
          tone="warning"
          title={t('audio.status.failed')}
          message={t('audio.failedMessage')}>
          <Button
            isSmall
            label={t('common:actions.retry')}
            onPress={playback.reload}
          />
        </NoticeBanner>
      );
    default:
      return null;
  }
}
