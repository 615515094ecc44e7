import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import type {ContentSubmission} from '../hooks/useContentSubmission';

interface WithdrawButtonProps {
  status: 'draft' | 'archived';
  canSave: boolean;
  submission: ContentSubmission;
}

/** Saves the item with a status that members cannot see, after asking. */
export function WithdrawButton({
  status,
  canSave,
  submission,
}: WithdrawButtonProps) {
  const {t} = useTranslation('editor', {keyPrefix: 'withdraw'});
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant={status === 'archived' ? 'dangerOutline' : 'outline'}
        label={t(`${status}.action`)}
        isDisabled={!canSave}
        isBusy={submission.pendingStatus === status}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive={status === 'archived'}
        title={t(`${status}.title`)}
        message={t('message')}
        confirmLabel={t(`${status}.confirm`)}
        onConfirm={() => {
          setIsConfirming(false);
          submission.submitForm(status);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
