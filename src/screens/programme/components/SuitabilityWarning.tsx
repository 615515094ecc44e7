import {useTranslation} from 'react-i18next';
import type {ContentItem} from '../../../api/content';
import type {CareState} from '../../../api/programme';
import {NoticeBanner} from '../../../components/NoticeBanner';
import {useProfileQuery} from '../../../hooks/profileQueries';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {getSuitabilityWarning} from '../suitability';

interface SuitabilityWarningProps {
  content: ContentItem;
  care?: CareState;
}

/** Renders nothing if `content` suits the member. */
export function SuitabilityWarning({content, care}: SuitabilityWarningProps) {
  const {t} = useTranslation('programme');
  const {data: profile} = useProfileQuery();
  const warning = profile
    ? getSuitabilityWarning(content, profile, care)
    : null;
  useAnnouncement(warning);
  return warning ? (
    <NoticeBanner tone="warning" title={t('warning.title')} message={warning} />
  ) : null;
}
