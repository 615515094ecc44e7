import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {resolveApiUrl} from '../api/urls';
import {
  type ContentInput,
  fetchEditorContent,
  fetchEditorContentList,
  saveEditorContent,
} from '../api/editor';
import {fetchMediaAsset} from '../api/media';
import {useServices} from '../native/services';

// Socket events stop while Redis is down, so processing is also polled.
const PROCESSING_POLL_INTERVAL_MS = 5000;
const PDF_PREVIEW_PATH = 'editor/preview.pdf';

export const editorKeys = {
  list: ['editorContent', 'list'],
  asset: (key: string | null) => ['editorContent', 'asset', key],
  form: (contentId: string) => ['editorForm', contentId],
  preview: (key: string) => ['editorPreview', key],
  upload: ['editorUpload'],
} as const;

export function useEditorContentListQuery() {
  return useQuery({
    queryKey: editorKeys.list,
    queryFn: fetchEditorContentList,
    refetchInterval: ({state}) =>
      state.data?.some(item => item.pendingMediaStatus === 'processing')
        ? PROCESSING_POLL_INTERVAL_MS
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
      queryClient.invalidateQueries({queryKey: editorKeys.list});
    },
  });
}
