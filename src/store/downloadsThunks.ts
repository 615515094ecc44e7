import {resolveApiUrl} from '../api/urls';
import {fetchContentDetail} from '../api/content';
import {ApiError} from '../api/errors';
import {downloadAdded, downloadRemoved} from './downloadsSlice';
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

export function downloadTool(
  contentId: string,
  onProgress: (fraction: number) => void,
): AppThunk {
  return async (dispatch, getState, {services: {fileStorage}}) => {
    const {dataOwnerId} = getState().authSession;
    const {title, pageCount, mediaKey} = await fetchContentDetail(contentId);
    if (!mediaKey) {
      throw new ApiError('not_found');
    }
    const localPath = `${getDirectory(contentId)}/${createFileName(title)}`;
    await fileStorage.download(resolveApiUrl(mediaKey), localPath, {
      onProgress,
    });
    if (getState().authSession.dataOwnerId !== dataOwnerId) {
      // The member signed out during the download.
      await fileStorage.remove(getDirectory(contentId));
      throw new ApiError('cancelled');
    }
    const downloadedAt = new Date().toISOString();
    dispatch(
      downloadAdded({contentId, title, pageCount, localPath, downloadedAt}),
    );
  };
}

export function removeDownload(contentId: string): AppThunk {
  return async (dispatch, _getState, {services}) => {
    await services.fileStorage.remove(getDirectory(contentId));
    dispatch(downloadRemoved(contentId));
  };
}
