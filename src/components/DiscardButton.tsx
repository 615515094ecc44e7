import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';

/** Deletes an unsent message, post or comment, after confirmation. */
export function DiscardButton({onDiscard}: {onDiscard(): void}) {
  const {t} = useTranslation(['chat', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        isSmall
        variant="dangerOutline"
        label={t('common:actions.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
