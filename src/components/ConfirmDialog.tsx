import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {FieldError} from './FieldError';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string | null;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<ConfirmDialogProps>) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <FieldError message={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="text"
            onPress={onCancel}
          />
        </>
      }>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
