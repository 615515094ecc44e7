import {useQueries} from '@tanstack/react-query';
import {refreshDownload} from '../store/downloadsThunks';
import {useAppDispatch, useAppSelector} from '../store/store';
import {contentKeys} from './contentQueries';

/**
 * Keeps the downloaded tools up to date. Each check is a query under the catalogue's key, so it
 * runs at launch, on reconnect, in the foreground and when the server reports a catalogue change.
 */
export function useDownloadRefresh(): void {
  const dispatch = useAppDispatch();
  const downloads = useAppSelector(state => state.downloads);
  useQueries({
    queries: Object.keys(downloads).map(contentId => ({
      queryKey: contentKeys.downloadRefresh(contentId),
      async queryFn({signal}: {signal: AbortSignal}) {
        await dispatch(refreshDownload(contentId, signal));
        return null;
      },
      notifyOnChangeProps: [],
    })),
  });
}
