import {useTranslation} from 'react-i18next';
import type {SpaceId} from '../../../api/content';
import {NoticeBanner} from '../../../components/NoticeBanner';

/** Renders nothing outside the Health and Therapy spaces. */
export function HealthNotice({spaceId}: {spaceId: SpaceId | null}) {
  const {t} = useTranslation();
  return spaceId === 'health' || spaceId === 'therapy' ? (
    <NoticeBanner message={t('healthNotice')} />
  ) : null;
}
