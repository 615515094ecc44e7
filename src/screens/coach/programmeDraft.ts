import type {ProgrammeEdit} from '../../api/coach';
import type {ContentItem} from '../../api/content';
import type {PlannedSession, Programme} from '../../api/programme';

export interface DraftRow {
  id: string;
  /** The stored session, or null for a row that the coach has added. */
  session: PlannedSession | null;
  video: ContentItem;
}

/** A coach's unsaved version of the week, with the programme that it started from. */
export interface ProgrammeDraft {
  base: Programme;
  rows: DraftRow[];
}

export function createDraft(base: Programme): ProgrammeDraft {
  const rows = base.sessions.map(session => ({
    id: session.id,
    session,
    video: session.content,
  }));
  return {base, rows};
}

export function isEditable({session}: DraftRow): boolean {
  return session === null || session.status === 'planned';
}

export function isSwapped({session, video}: DraftRow): boolean {
  return session !== null && session.content.id !== video.id;
}

export function createEdit({base, rows}: ProgrammeDraft): ProgrammeEdit {
  return {
    weekStart: base.weekStart,
    version: base.version,
    swaps: rows
      .filter(isSwapped)
      .map(row => ({sessionId: row.id, contentId: row.video.id})),
    additions: rows.filter(row => !row.session).map(row => row.video.id),
    removals: base.sessions
      .map(session => session.id)
      .filter(sessionId => !rows.some(row => row.id === sessionId)),
  };
}

export function hasChanges(draft: ProgrammeDraft): boolean {
  const {swaps, additions, removals} = createEdit(draft);
  return swaps.length + additions.length + removals.length > 0;
}

/** Moves the draft onto `latest`, dropping the changes to sessions that are no longer planned. */
export function rebaseDraft(
  draft: ProgrammeDraft,
  latest: Programme,
): ProgrammeDraft {
  const {removals} = createEdit(draft);
  const swappedRows = draft.rows.filter(isSwapped);
  const storedRows = createDraft(latest)
    .rows.filter(row => !(isEditable(row) && removals.includes(row.id)))
    .map(row => {
      const swappedRow = swappedRows.find(({id}) => id === row.id);
      return swappedRow && isEditable(row)
        ? {...row, video: swappedRow.video}
        : row;
    });
  // A save whose response was lost has already stored its additions.
  const addedRows = draft.rows.filter(
    row =>
      !row.session && !storedRows.some(({video}) => video.id === row.video.id),
  );
  return {base: latest, rows: [...storedRows, ...addedRows]};
}
