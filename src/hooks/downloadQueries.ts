import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useServices} from '../native/services';
import type {Download} from '../store/downloadsSlice';
import {downloadTool, removeDownload} from '../store/downloadsThunks';
import {useAppDispatch} from '../store/store';
import {showErrorToast} from '../utils/toast';

/** `progress` is a fraction from 0 to 1. */
export function useDownloadToolMutation(contentId: string) {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: () => dispatch(downloadTool(contentId, setProgress)),
  });
  return {...mutation, progress};
}

export function useRemoveDownloadMutation(contentId: string) {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => dispatch(removeDownload(contentId)),
    onError: showErrorToast,
  });
}

export function useShareDownloadMutation({title, localPath}: Download) {
  const {fileSharing, fileStorage} = useServices();
  return useMutation({
    mutationFn: async () =>
      fileSharing.shareFile({
        uri: await fileStorage.getUri(localPath),
        name: `${title}.pdf`,
        mimeType: 'application/pdf',
      }),
    onError: showErrorToast,
  });
}
