import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ContentStatus} from '../../../api/editor';
import {AdaptiveRow} from '../../../components/AdaptiveRow';
import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/FieldError';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/useTheme';
import {formatList} from '../../../utils/format';
import type {Blocker, ContentFormValues} from '../contentForm';
import {isInFuture} from '../contentList';
import type {ContentSubmission} from '../hooks/useContentSubmission';
import {SaveDraftButton} from './SaveDraftButton';

interface FormFooterProps {
  storedStatus: ContentStatus | undefined;
  canSave: boolean;
  blocker: Blocker | null;
  submission: ContentSubmission;
}

export function FormFooter({
  storedStatus,
  canSave,
  blocker,
  submission,
}: FormFooterProps) {
  const {t} = useTranslation('editor');
  const {isLargeText} = useTheme();
  const {control} = useFormContext<ContentFormValues>();
  const {errors} = useFormState({control});
  const publishedAt = useWatch({control, name: 'publishedAt'});
  const isPublished = storedStatus === 'published';
  const publishAction = isInFuture(publishedAt) ? 'schedule' : 'publish';

  // The fields themselves may be scrolled out of view.
  const invalidNames = Object.keys(errors) as (keyof ContentFormValues)[];
  const labels = [...new Set(invalidNames.map(name => t(`fields.${name}`)))];
  const errorMessage =
    labels.length > 0
      ? t('fieldErrors.summary', {fields: formatList(labels)})
      : submission.errorMessage;

  return (
    <>
      <FieldError message={errorMessage} />
      {blocker && !errorMessage && (
        <Text
          variant="label"
          color="textSecondary"
          maxScale={1.4}
          className="text-center">
          {t(`blockers.${blocker}`)}
        </Text>
      )}
      <AdaptiveRow>
        {!isPublished && !isLargeText && (
          <SaveDraftButton canSave={canSave} submission={submission} />
        )}
        <Button
          label={t(`actions.${isPublished ? 'saveChanges' : publishAction}`)}
          isDisabled={blocker !== null}
          isBusy={submission.pendingStatus === 'published'}
          onPress={() => submission.submitForm('published')}
        />
      </AdaptiveRow>
    </>
  );
}
