import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsOnline} from '../../../hooks/useIsOnline';

export function PainNotice() {
  const {t} = useTranslation('player', {keyPrefix: 'rating.notice'});
  const message = t(useIsOnline() ? 'online' : 'offline');
  useAnnouncement(`${message} ${t('urgentHelp')}`);
  return (
    <NoticeBanner
      tone="warning"
      icon={HeartHandshake}
      title={t('title')}
      message={message}>
      <Text variant="label">{t('urgentHelp')}</Text>
    </NoticeBanner>
  );
}
