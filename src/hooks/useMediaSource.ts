import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useCallback, useMemo, useState} from 'react';
import {resolveApiUrl} from '../api/urls';
import {fetchContentDetail} from '../api/content';
import {isTransientError} from '../api/errors';
import type {PlaybackTimeline} from '../utils/PlaybackTimeline';
import {contentKeys} from './contentQueries';

const RETRY_DELAY_MS = 5000;

/** A freshly signed source that starts at the timeline's position. It is null during a renewal. */
export function useMediaSource(contentId: string, timeline: PlaybackTimeline) {
  const [renewalCount, setRenewalCount] = useState(0);
  const {data, dataUpdatedAt, isPlaceholderData, failureReason} = useQuery({
    queryKey: [...contentKeys.detail(contentId), 'playback', renewalCount],
    queryFn: () => fetchContentDetail(contentId),
    gcTime: 0,
    // Any refetch would change the URL and interrupt playback.
    staleTime: 'static',
    placeholderData: keepPreviousData,
    retry: (_failureCount, error) => isTransientError(error),
    retryDelay: RETRY_DELAY_MS,
  });

  const mediaPath = isPlaceholderData ? null : data?.mediaKey;
  const source = useMemo(
    () =>
      mediaPath
        ? {
            uri: resolveApiUrl(mediaPath),
            startPosition: Math.round(timeline.positionSec * 1000),
          }
        : null,
    [mediaPath, timeline],
  );
  const renewSource = useCallback(
    () => setRenewalCount(count => count + 1),
    [],
  );

  return {
    detail: data,
    source,
    signedAt: dataUpdatedAt,
    error: failureReason,
    renewSource,
  };
}
