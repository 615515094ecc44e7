import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import type {ContentItem} from '../../api/content';
import {hasErrorCode} from '../../api/errors';
import {
  useEditMemberProgramme,
  useMemberProgrammeQuery,
} from '../../hooks/coachQueries';
import {getErrorMessage} from '../../utils/errorMessages';
import {showToast} from '../../utils/toast';
import {
  createDraft,
  createEdit,
  type DraftRow,
  hasChanges,
  type ProgrammeDraft,
  rebaseDraft,
} from './programmeDraft';

/** Follows the stored programme until the first change, and then holds a draft until it is saved. */
export function useProgrammeEditor(memberId: string) {
  const {t} = useTranslation('coach');
  const query = useMemberProgrammeQuery(memberId);
  const mutation = useEditMemberProgramme(memberId);
  const [editedDraft, setEditedDraft] = useState<ProgrammeDraft | null>(null);
  const [hasConflict, setHasConflict] = useState(false);
  const draft = editedDraft ?? (query.data && createDraft(query.data));

  function replaceDraft(newDraft: ProgrammeDraft | null): void {
    setEditedDraft(newDraft && hasChanges(newDraft) ? newDraft : null);
    mutation.reset();
  }

  function updateRows(update: (rows: DraftRow[]) => DraftRow[]): void {
    if (draft && !mutation.isPending) {
      replaceDraft({...draft, rows: update(draft.rows)});
    }
  }

  async function resolveConflict(rejectedDraft: ProgrammeDraft): Promise<void> {
    const latest = await query.refetch();
    if (latest.isSuccess) {
      replaceDraft(rebaseDraft(rejectedDraft, latest.data));
      setHasConflict(true);
    }
  }

  function saveChanges(): void {
    if (!editedDraft) {
      return;
    }
    mutation.mutate(createEdit(editedDraft), {
      onSuccess() {
        setEditedDraft(null);
        showToast(t('programme.saved'));
      },
      onError(error) {
        if (hasErrorCode(error, 'version_conflict')) {
          resolveConflict(editedDraft);
        }
      },
    });
  }

  return {
    query,
    draft,
    hasChanges: editedDraft !== null,
    hasConflict,
    isSaving: mutation.isPending,
    errorMessage: mutation.error && getErrorMessage(mutation.error),
    addVideo: (video: ContentItem) =>
      updateRows(rows => [...rows, {id: generateUuid(), session: null, video}]),
    swapVideo: (rowId: string, video: ContentItem) =>
      updateRows(rows =>
        rows.map(row => (row.id === rowId ? {...row, video} : row)),
      ),
    removeRow: (rowId: string) =>
      updateRows(rows => rows.filter(row => row.id !== rowId)),
    discardChanges: () => replaceDraft(null),
    acknowledgeConflict: () => setHasConflict(false),
    saveChanges,
  };
}

export type ProgrammeEditor = ReturnType<typeof useProgrammeEditor>;
