import {resolveApiUrl} from '../api/urls';
import {type ContentDetail, fetchContentDetail} from '../api/content';
import {ApiError} from '../api/errors';
import type {
  DownloadOptions,
  FileStorage,
} from '../native/fileStorage/FileStorage';
import {type Download, downloadAdded, downloadRemoved} from './downloadsSlice';
import type {AppThunk} from './store';

/** At four bytes a character, this stays within the 255 bytes of a file name. */
const MAX_FILE_TITLE_LENGTH = 55;

function getDirectory(contentId: string): string {
  return `tools/${contentId}`;
}

/** The recipient of a shared tool sees this name. */
function createFileName(title: string): string {
  const safeTitle = Array.from(title.replace(/[\\/:*?"<>|%#\s]+/g, ' '))
    .slice(0, MAX_FILE_TITLE_LENGTH)
    .join('');
  return `Goodstead - ${safeTitle.trim()}.pdf`;
}

/** Stores the tool's file. `FileStorage` replaces an earlier copy only with a complete one. */
async function storeFile(
  {id: contentId, title, pageCount, mediaKey, mediaVersion}: ContentDetail,
  fileStorage: FileStorage,
  options: DownloadOptions,
): Promise<Download> {
  if (!mediaKey || !mediaVersion) {
    throw new ApiError('not_found');
  }
  const localPath = `${getDirectory(contentId)}/${createFileName(title)}`;
  await fileStorage.download(resolveApiUrl(mediaKey), localPath, options);
  const downloadedAt = new Date().toISOString();
  return {contentId, title, pageCount, localPath, mediaVersion, downloadedAt};
}

export function downloadTool(
  contentId: string,
  onProgress: (fraction: number) => void,
): AppThunk {
  return async (dispatch, getState, {services: {fileStorage}}) => {
    const {dataOwnerId} = getState().authSession;
    const detail = await fetchContentDetail(contentId);
    const download = await storeFile(detail, fileStorage, {onProgress});
    if (getState().authSession.dataOwnerId !== dataOwnerId) {
      // The member signed out during the download.
      await fileStorage.remove(getDirectory(contentId));
      throw new ApiError('cancelled');
    }
    dispatch(downloadAdded(download));
  };
}

/** Downloads the tool again if an editor has replaced its file. */
export function refreshDownload(
  contentId: string,
  signal?: AbortSignal,
): AppThunk {
  return async (dispatch, getState, {services: {fileStorage}}) => {
    const detail = await fetchContentDetail(contentId);
    const oldDownload = getState().downloads[contentId];
    if (!oldDownload || oldDownload.mediaVersion === detail.mediaVersion) {
      return;
    }
    const download = await storeFile(detail, fileStorage, {signal});
    if (!getState().downloads[contentId]) {
      // The member removed the tool, or signed out, during the download.
      await fileStorage.remove(getDirectory(contentId));
      return;
    }
    dispatch(downloadAdded(download));
    if (oldDownload.localPath !== download.localPath) {
      await fileStorage.remove(oldDownload.localPath);
    }
  };
}

export function removeDownload(contentId: string): AppThunk {
  return async (dispatch, _getState, {services}) => {
    await services.fileStorage.remove(getDirectory(contentId));
    dispatch(downloadRemoved(contentId));
  };
}
