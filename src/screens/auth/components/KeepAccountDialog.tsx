import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/ConfirmDialog';

interface KeepAccountDialogProps {
  isVisible: boolean;
  onKeep(): void;
  onCancel(): void;
}

/** Offers to cancel the deletion of the account that is being signed in to. */
export function KeepAccountDialog({
  isVisible,
  onKeep,
  onCancel,
}: KeepAccountDialogProps) {
  const {t} = useTranslation('auth');
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('keepAccount.title')}
      message={t('keepAccount.message')}
      confirmLabel={t('keepAccount.confirm')}
      cancelLabel={t('keepAccount.cancel')}
      onConfirm={onKeep}
      onCancel={onCancel}
    />
  );
}
