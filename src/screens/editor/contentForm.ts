import type {
  ContentInput,
  ContentStatus,
  EditorContent,
} from '../../api/editor';

/** The kind of file that each kind of content has. */
export const MEDIA_KINDS = {
  video: 'video',
  audio: 'audio',
  article: null,
  tool: 'pdf',
} as const;

type TextFieldName = 'body' | 'transcript' | 'equipment';

export type ContentFormValues = Omit<ContentInput, 'status' | TextFieldName> &
  Record<TextFieldName, string>;

export const BLANK_VALUES: ContentFormValues = {
  kind: 'video',
  title: '',
  summary: '',
  body: '',
  transcript: '',
  captions: null,
  mediaKey: null,
  posterKey: null,
  disciplineId: null,
  spaceId: null,
  level: 'beginner',
  posture: null,
  contraindications: [],
  equipment: '',
  premium: true,
  isNew: true,
  publishedAt: null,
  contraindicationsConfirmed: false,
  noFloorWorkConfirmed: false,
};

export function convertToFormValues(item: EditorContent): ContentFormValues {
  // The server accepts a published video only with both confirmations.
  const isConfirmed = item.status === 'published';
  return {
    kind: item.kind,
    title: item.title,
    summary: item.summary,
    body: item.body ?? '',
    transcript: item.transcript ?? '',
    captions: item.captions,
    mediaKey: (item.pendingMedia ?? item.media)?.key ?? null,
    posterKey: item.poster?.key ?? null,
    disciplineId: item.disciplineId,
    spaceId: item.spaceId,
    level: item.level,
    posture: item.posture,
    contraindications: item.contraindications,
    equipment: item.equipment.join(', '),
    premium: item.premium,
    isNew: item.isNew,
    publishedAt: item.publishedAt,
    contraindicationsConfirmed: isConfirmed,
    noFloorWorkConfirmed: isConfirmed,
  };
}

function splitEquipment(text: string): string[] {
  return text
    .split(',')
    .map(name => name.trim())
    .filter(Boolean);
}

/** Omits values that were entered while another kind was selected. */
export function convertToInput(
  values: ContentFormValues,
  status: ContentStatus,
): ContentInput {
  const {kind} = values;
  const isVideo = kind === 'video';
  const disciplineId = isVideo ? values.disciplineId : null;
  return {
    ...values,
    status,
    // The field wraps, so pasted text can bring line breaks.
    title: values.title.replace(/\s+/g, ' '),
    disciplineId,
    body: (kind === 'article' && values.body.trim()) || null,
    transcript: (kind === 'audio' && values.transcript.trim()) || null,
    captions: isVideo ? values.captions : null,
    posture: isVideo ? values.posture : null,
    equipment: isVideo ? splitEquipment(values.equipment) : [],
    premium: values.premium && disciplineId !== 'beginner',
  };
}

export type Blocker = 'offline' | 'uploading' | 'processing' | 'missingFile';

/** Why the item cannot be published yet, if it cannot. */
export function findBlocker(state: {
  isOnline: boolean;
  isUploading: boolean;
  isProcessing: boolean;
  needsFile: boolean;
}): Blocker | null {
  if (!state.isOnline) {
    return 'offline';
  }
  if (state.isUploading) {
    return 'uploading';
  }
  if (state.needsFile) {
    return state.isProcessing ? 'processing' : 'missingFile';
  }
  return null;
}
