import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {signOut} from '../store/authSessionThunks';
import {useAppDispatch, useAppSelector} from '../store/store';
import {ConfirmDialog} from './ConfirmDialog';
import {NoticeBanner} from './NoticeBanner';

interface SignOutDialogProps {
  isVisible: boolean;
  message: string;
  onCancel(): void;
}

export function SignOutDialog({
  isVisible,
  message,
  onCancel,
  children,
}: PropsWithChildren<SignOutDialogProps>) {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(state => state.outbox.length);
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('signOut.title')}
      message={message}
      confirmLabel={t(
        unsentCount > 0 ? 'signOut.confirmAnyway' : 'signOut.label',
      )}
      cancelLabel={t('signOut.cancel')}
      isDestructive={unsentCount > 0}
      onConfirm={() => dispatch(signOut())}
      onCancel={onCancel}>
      {unsentCount > 0 && (
        <NoticeBanner
          tone="warning"
          title={t('signOut.unsentTitle', {count: unsentCount})}
          message={t('signOut.unsentMessage')}
        />
      )}
      {children}
    </ConfirmDialog>
  );
}
