import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {signOut} from '../store/authSessionThunks';
import {useAppDispatch, useAppSelector} from '../store/store';
import {ConfirmDialog} from './ConfirmDialog';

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
  const hasUnsent = unsentCount > 0;
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={
        hasUnsent
          ? t('signOut.unsentTitle', {count: unsentCount})
          : t('signOut.title')
      }
      message={hasUnsent ? t('signOut.unsentMessage') : message}
      confirmLabel={t(hasUnsent ? 'signOut.confirmAnyway' : 'signOut.label')}
      cancelLabel={t('signOut.cancel')}
      isDestructive={hasUnsent}
      onConfirm={() => dispatch(signOut())}
      onCancel={onCancel}>
      {children}
    </ConfirmDialog>
  );
}
