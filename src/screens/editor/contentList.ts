import dayjs from 'dayjs';
import type {
  ContentFilters,
  ContentKind,
  EditorContentRow,
  ListStatus,
} from '../../api/editor';

export const CONTENT_KINDS: ContentKind[] = [
  'video',
  'audio',
  'article',
  'tool',
];
export const LIST_STATUSES: ListStatus[] = [
  'draft',
  'processing',
  'failed',
  'scheduled',
  'published',
  'archived',
];
export const NO_FILTERS: ContentFilters = {
  search: '',
  status: null,
  kind: null,
};

export function isInFuture(time: string | null): boolean {
  return time !== null && dayjs().isBefore(time);
}

export function formatPublishDate(time: string | null): string {
  return dayjs(time).format('D MMM YYYY');
}

export function getPublicationStatus({
  status,
  publishedAt,
}: Pick<EditorContentRow, 'status' | 'publishedAt'>) {
  return status === 'published' && isInFuture(publishedAt)
    ? 'scheduled'
    : status;
}

/** An item has two statuses while its upload is processing or has failed. */
export function listStatuses(item: EditorContentRow): ListStatus[] {
  const {pendingMediaStatus} = item;
  return pendingMediaStatus === 'processing' || pendingMediaStatus === 'failed'
    ? [getPublicationStatus(item), pendingMediaStatus]
    : [getPublicationStatus(item)];
}
