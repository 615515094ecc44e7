import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../api/errors';
import {useEntitlementQuery} from '../../hooks/billingQueries';
import type {useRestoreMutation} from '../../hooks/purchaseQueries';
import {getErrorMessage} from '../../utils/errorMessages';
import {AnnouncedNotice} from './AnnouncedNotice';

interface RestoreNoticeProps {
  restoration: ReturnType<typeof useRestoreMutation>;
}

export function RestoreNotice({
  restoration: {data: entitlement, error},
}: RestoreNoticeProps) {
  const {t} = useTranslation('billing');
  const isActive = useEntitlementQuery().data?.active;
  if (error) {
    return (
      <AnnouncedNotice
        tone="danger"
        title={t('restore.failedTitle')}
        message={
          error instanceof ApiError
            ? getErrorMessage(error)
            : t('paywall.unavailableMessage')
        }
      />
    );
  }
  // A later purchase or expiry makes the result out of date.
  if (!entitlement || entitlement.active !== isActive) {
    return null;
  }
  return entitlement.active ? (
    <AnnouncedNotice
      icon={CircleCheck}
      {...t('restore.restored', {returnObjects: true})}
    />
  ) : (
    <AnnouncedNotice {...t('restore.nothing', {returnObjects: true})} />
  );
}
