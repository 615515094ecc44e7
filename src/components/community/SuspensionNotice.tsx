import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '../NoticeBanner';

export function SuspensionNotice() {
  const {t} = useTranslation('community');
  return (
    <NoticeBanner
      tone="warning"
      lead={t('status.suspendedLead')}
      message={t('status.suspended')}
    />
  );
}
