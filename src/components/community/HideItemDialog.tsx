import {useTranslation} from 'react-i18next';
import {useRemoveItem} from '../../hooks/moderationQueries';
import {getErrorMessage} from '../../utils/errorMessages';
import {showToast} from '../../utils/toast';
import {ConfirmDialog} from '../ConfirmDialog';
import type {ItemDialogProps} from './ItemDialogProps';

/** A coach's confirmation before removing a post or comment. */
export function HideItemDialog({item, onClose, onRemoved}: ItemDialogProps) {
  const {t} = useTranslation('community');
  const mutation = useRemoveItem(item);

  function handleSuccess(): void {
    showToast(t('hide.done'));
    onClose();
    onRemoved?.();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t(`hide.title.${item.kind}`)}
      message={t(`hide.message.${item.kind}`)}
      confirmLabel={t(`hide.confirm.${item.kind}`)}
      isBusy={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(undefined, {onSuccess: handleSuccess})}
      onCancel={onClose}
    />
  );
}
