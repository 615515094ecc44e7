import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type MediaKind,
  type UploadKind,
  uploadCaptions,
  uploadMedia,
  type UploadOptions,
} from '../../../api/media';
import {editorKeys} from '../../../hooks/editorQueries';
import type {FilePicker} from '../../../native/filePicker/FilePicker';
import type {LocalFile} from '../../../native/LocalFile';
import {useServices} from '../../../native/services';
import {showToast} from '../../../utils/toast';

export type EditorFileKind = Exclude<UploadKind, 'image'>;

function pickFile(filePicker: FilePicker, kind: EditorFileKind) {
  switch (kind) {
    case 'video':
      return filePicker.pickVideo();
    case 'poster':
      return filePicker.pickPhoto();
    default:
      return filePicker.pickDocument(kind);
  }
}

/** Picks and uploads one file at a time. Unmounting cancels the upload. */
function useFileUpload<Result>(
  kind: EditorFileKind,
  sendFile: (file: LocalFile, options: UploadOptions) => Promise<Result>,
  onUploaded: (result: Result) => void,
) {
  const {t} = useTranslation('editor', {keyPrefix: 'files'});
  const {filePicker} = useServices();
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationKey: editorKeys.upload,
    mutationFn(file: LocalFile) {
      abortController.current = new AbortController();
      const {signal} = abortController.current;
      return sendFile(file, {signal, onProgress: setProgress});
    },
  });
  useEffect(() => () => abortController.current?.abort(), []);

  function startUpload(file: LocalFile): void {
    setProgress(0);
    mutation.mutate(file, {onSuccess: result => onUploaded(result)});
  }

  async function chooseFile(): Promise<void> {
    try {
      const result = await pickFile(filePicker, kind);
      if (result.outcome === 'picked') {
        startUpload(result.file);
      } else if (result.outcome === 'denied') {
        showToast(t('denied'), 'error');
      }
    } catch {
      showToast(t('unreadable'), 'error');
    }
  }

  function cancelUpload(): void {
    mutation.reset();
    abortController.current?.abort();
  }

  return {
    kind,
    /** The file that is being sent, or whose upload failed. */
    file: mutation.isSuccess ? undefined : mutation.variables,
    error: mutation.error,
    progress,
    chooseFile,
    startUpload,
    cancelUpload,
  };
}

export type FileUpload = ReturnType<typeof useFileUpload>;

export function useAssetUpload(
  kind: Exclude<MediaKind, 'image'>,
  onUploaded: (key: string) => void,
): FileUpload {
  const {fileUploader} = useServices();
  const queryClient = useQueryClient();
  return useFileUpload(
    kind,
    (file, options) => uploadMedia(fileUploader, file, kind, options),
    asset => {
      queryClient.setQueryData(editorKeys.asset(asset.key), asset);
      onUploaded(asset.key);
    },
  );
}

export function useCaptionsUpload(
  onUploaded: (webVtt: string) => void,
): FileUpload {
  const {fileUploader} = useServices();
  return useFileUpload(
    'captions',
    (file, options) => uploadCaptions(fileUploader, file, options),
    ({captions}) => onUploaded(captions),
  );
}
