import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../hooks/useIsOnline';
import {formatTimeOfDay} from '../utils/format';
import {Button} from './Button';
import {NoticeBanner} from './NoticeBanner';
import {OfflineBanner} from './OfflineBanner';
import type {QueryStatus} from './QueryFallback';

interface StaleDataBannerProps {
  query: QueryStatus;
  offlineMessage?: string;
}

/** Says why cached data is shown: the phone is offline, or the last refresh failed. */
export function StaleDataBanner({query, offlineMessage}: StaleDataBannerProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (query.data === undefined) {
    return null;
  }
  if (!isOnline || !query.isError) {
    return <OfflineBanner message={offlineMessage} />;
  }
  const message = dayjs().isSame(query.dataUpdatedAt, 'day')
    ? t('refreshError.messageToday', {
        time: formatTimeOfDay(query.dataUpdatedAt),
      })
    : t('refreshError.messageEarlier', {
        date: dayjs(query.dataUpdatedAt).format('D MMMM'),
      });
  return (
    <NoticeBanner
      tone="warning"
      lead={t('refreshError.lead')}
      message={message}>
      <Button
        isSmall
        label={t('actions.retry')}
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </NoticeBanner>
  );
}
