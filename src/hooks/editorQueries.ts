import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {resolveApiUrl} from '../api/urls';
import {
  type ContentFilters,
  type ContentInput,
  type EditorContentPage,
  fetchEditorContent,
  fetchEditorContentPage,
  saveEditorContent,
} from '../api/editor';
import {fetchMediaAsset} from '../api/media';
import {useServices} from '../native/services';
import {cursorPagination, selectPageItems} from '../query/pagination';
import {useSearchPlaceholder} from './useSearchPlaceholder';

// Socket events stop while Redis is down, so processing is also polled.
const PROCESSING_POLL_INTERVAL_MS = 5000;
const PDF_PREVIEW_PATH = 'editor/preview.pdf';

export const editorKeys = {
  lists: ['editorContent', 'list'],
  list: (filters: ContentFilters) => ['editorContent', 'list', filters],
  asset: (key: string | null) => ['editorContent', 'asset', key],
  form: (contentId: string) => ['editorForm', contentId],
  preview: (key: string) => ['editorPreview', key],
  upload: ['editorUpload'],
} as const;

export function hasFilters({search, status, kind}: ContentFilters): boolean {
  return search !== '' || status !== null || kind !== null;
}

function selectContentList(data: InfiniteData<EditorContentPage>) {
  return {items: selectPageItems(data), totalCount: data.pages[0].totalCount};
}

export function useEditorContentListQuery(filters: ContentFilters) {
  const placeholderData = useSearchPlaceholder();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: editorKeys.list(filters),
    queryFn: ({pageParam}) => fetchEditorContentPage(filters, pageParam),
    select: selectContentList,
    placeholderData,
    gcTime: hasFilters(filters) ? 0 : Infinity,
    // A refetch requests every loaded page.
    refetchInterval: ({state}) =>
      state.data?.pages[0].hasProcessingMedia
        ? PROCESSING_POLL_INTERVAL_MS * state.data.pages.length
        : false,
  });
}

/** The version that a form edits. It changes only on an explicit refetch. */
export function useEditorContentQuery(contentId: string, isEnabled: boolean) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: editorKeys.form(contentId),
    enabled: isEnabled,
    async queryFn() {
      const item = await fetchEditorContent(contentId);
      for (const asset of [item.media, item.pendingMedia, item.poster]) {
        if (asset) {
          queryClient.setQueryData(editorKeys.asset(asset.key), asset);
        }
      }
      return item;
    },
    gcTime: 0,
    staleTime: 'static',
  });
}

export function useMediaAssetQuery(key: string | null) {
  return useQuery({
    queryKey: editorKeys.asset(key),
    queryFn: key ? () => fetchMediaAsset(key) : skipToken,
    refetchInterval: ({state}) =>
      state.data?.status === 'processing' ? PROCESSING_POLL_INTERVAL_MS : false,
  });
}

/** A freshly signed URL of a ready asset or, for a PDF, the URI of a downloaded copy. */
export function usePreviewUriQuery(key: string) {
  const {fileStorage} = useServices();
  return useQuery({
    queryKey: editorKeys.preview(key),
    async queryFn({signal}) {
      const asset = await fetchMediaAsset(key);
      const url = resolveApiUrl(asset.url ?? '');
      if (asset.kind !== 'pdf') {
        return url;
      }
      await fileStorage.download(url, PDF_PREVIEW_PATH, {signal});
      return fileStorage.getUri(PDF_PREVIEW_PATH);
    },
    gcTime: 0,
    staleTime: 'static',
  });
}

interface SaveRequest {
  input: ContentInput;
  /** Replaces a version that another editor saved in the meantime. */
  shouldOverwrite: boolean;
}

export function useSaveContentMutation(
  contentId: string,
  openedVersion: number,
) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({input, shouldOverwrite}: SaveRequest) {
      const version = shouldOverwrite
        ? (await fetchEditorContent(contentId)).version
        : openedVersion;
      return saveEditorContent(contentId, version, input);
    },
    onSettled() {
      queryClient.invalidateQueries({queryKey: editorKeys.lists});
    },
  });
}
