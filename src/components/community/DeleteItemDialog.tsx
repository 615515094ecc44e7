import {useTranslation} from 'react-i18next';
import {useDeleteItem} from '../../hooks/communityQueries';
import {getErrorMessage} from '../../utils/errorMessages';
import {showToast} from '../../utils/toast';
import {ConfirmDialog} from '../ConfirmDialog';
import type {ItemDialogProps} from './ItemDialogProps';

export function DeleteItemDialog({item, onClose, onRemoved}: ItemDialogProps) {
  const {t} = useTranslation('community');
  const mutation = useDeleteItem(item);

  function handleSuccess(): void {
    showToast(t(`delete.done.${item.kind}`));
    onClose();
    onRemoved?.();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t(`delete.title.${item.kind}`)}
      message={t(`delete.message.${item.kind}`)}
      confirmLabel={t(`delete.confirm.${item.kind}`)}
      isBusy={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(undefined, {onSuccess: handleSuccess})}
      onCancel={onClose}
    />
  );
}
