import dayjs from 'dayjs';
import type {ContentKind, EditorContentRow} from '../../api/editor';
import {formatContentDetails} from '../../utils/contentDetails';
import {normalizeSearchText} from '../../utils/text';

export const CONTENT_KINDS: ContentKind[] = [
  'video',
  'audio',
  'article',
  'tool',
];
export const LIST_STATUSES = [
  'draft',
  'processing',
  'failed',
  'scheduled',
  'published',
  'archived',
] as const;

export type ListStatus = (typeof LIST_STATUSES)[number];

export interface ContentFilters {
  searchText: string;
  status: ListStatus | null;
  kind: ContentKind | null;
}

export const NO_FILTERS: ContentFilters = {
  searchText: '',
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

export function createSearchIndex(items: EditorContentRow[]) {
  return items.map(item => ({
    item,
    text: normalizeSearchText(`${item.title} ${formatContentDetails(item)}`),
  }));
}

export function filterContent(
  searchIndex: ReturnType<typeof createSearchIndex>,
  {searchText, status, kind}: ContentFilters,
): EditorContentRow[] {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return searchIndex
    .filter(
      ({item, text}) =>
        words.every(word => text.includes(word)) &&
        (!kind || item.kind === kind) &&
        (!status || listStatuses(item).includes(status)),
    )
    .map(({item}) => item);
}
