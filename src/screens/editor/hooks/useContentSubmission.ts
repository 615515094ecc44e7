import {useTranslation} from 'react-i18next';
import type {UseFormReturn} from 'react-hook-form';
import type {ContentStatus, EditorContent} from '../../../api/editor';
import {ApiError, hasErrorCode} from '../../../api/errors';
import {useSaveContentMutation} from '../../../hooks/editorQueries';
import {getErrorMessage} from '../../../utils/errorMessages';
import {showToast} from '../../../utils/toast';
import {
  BLANK_VALUES,
  type ContentFormValues,
  convertToInput,
} from '../contentForm';
import {formatPublishDate, getPublicationStatus} from '../contentList';

type FieldName = keyof ContentFormValues;

/** The fields whose publishing rule, which the server checks, has its own message. */
const RULE_FIELD_NAMES = [
  'body',
  'disciplineId',
  'spaceId',
  'posture',
  'equipment',
  'contraindicationsConfirmed',
  'noFloorWorkConfirmed',
] as const;

function listRejectedFields(error: Error | null): FieldName[] {
  const keys = error instanceof ApiError ? Object.keys(error.fieldErrors) : [];
  // The key of a list's element is dotted, such as `equipment.0`.
  return keys
    .map(key => key.split('.')[0])
    .filter((name): name is FieldName => name in BLANK_VALUES);
}

export function useContentSubmission(
  form: UseFormReturn<ContentFormValues>,
  contentId: string,
  version: number,
) {
  const {t} = useTranslation('editor');
  const mutation = useSaveContentMutation(contentId, version);
  const {error, variables} = mutation;
  const hasConflict = hasErrorCode(error, 'edit_conflict');

  function announceSave(item: EditorContent): void {
    const date = formatPublishDate(item.publishedAt);
    showToast(t(`saved.${getPublicationStatus(item)}`, {date}));
  }

  function showFieldErrors(saveError: Error): void {
    for (const name of listRejectedFields(saveError)) {
      const ruleName = RULE_FIELD_NAMES.find(ruleField => ruleField === name);
      const message = ruleName
        ? t(`fieldErrors.${ruleName}`)
        : getErrorMessage(saveError);
      form.setError(name, {message});
    }
  }

  function submitForm(status: ContentStatus, shouldOverwrite = false): void {
    // A second request would carry the same version, and be refused as a conflict.
    if (mutation.isPending) {
      return;
    }
    mutation.reset();
    form.clearErrors();
    form.handleSubmit(values =>
      mutation.mutate(
        {input: convertToInput(values, status), shouldOverwrite},
        {onSuccess: announceSave, onError: showFieldErrors},
      ),
    )();
  }

  const isExplainedElsewhere =
    hasConflict || listRejectedFields(error).length > 0;
  return {
    submitForm,
    /** The status that is being saved. */
    pendingStatus: mutation.isPending ? variables?.input.status : undefined,
    isSaved: mutation.isSuccess,
    errorMessage:
      error && !isExplainedElsewhere ? getErrorMessage(error) : null,
    hasConflict,
    dismissConflict: mutation.reset,
    overwriteNewerVersion: () =>
      variables && submitForm(variables.input.status, true),
  };
}

export type ContentSubmission = ReturnType<typeof useContentSubmission>;
