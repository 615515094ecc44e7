import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {ContentSubmission} from '../hooks/useContentSubmission';

interface SaveDraftButtonProps {
  canSave: boolean;
  submission: ContentSubmission;
}

export function SaveDraftButton({canSave, submission}: SaveDraftButtonProps) {
  const {t} = useTranslation('editor');
  return (
    <Button
      variant="outline"
      label={t('actions.saveDraft')}
      isDisabled={!canSave}
      isBusy={submission.pendingStatus === 'draft'}
      onPress={() => submission.submitForm('draft')}
    />
  );
}
