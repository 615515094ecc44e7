import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../../api/errors';
import type {useRestoreMutation} from '../../../hooks/purchaseQueries';
import {getErrorMessage} from '../../../utils/errorMessages';
import {AnnouncedNotice} from './AnnouncedNotice';

interface RestoreNoticeProps {
  restoration: ReturnType<typeof useRestoreMutation>;
}

export function RestoreNotice({
  restoration: {data: entitlement, error},
}: RestoreNoticeProps) {
  const {t} = useTranslation('billing');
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
  if (!entitlement) {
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
