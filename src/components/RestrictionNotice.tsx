import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useTranslation} from 'react-i18next';
import type {CareState} from '../api/programme';
import {formatPainAreas} from '../utils/programme';
import {NoticeBanner} from './NoticeBanner';

/** Says how an open pain flag limits the programme. Renders nothing without one. */
export function RestrictionNotice({care}: {care: CareState}) {
  const {t} = useTranslation('programme');
  if (!care.hasOpenFlag) {
    return null;
  }
  const areas = formatPainAreas(care.painfulAreas);
  return (
    <NoticeBanner
      icon={HeartHandshake}
      title={t('restriction.title')}
      message={
        areas
          ? t('restriction.messageWithAreas', {areas})
          : t('restriction.message')
      }
    />
  );
}
