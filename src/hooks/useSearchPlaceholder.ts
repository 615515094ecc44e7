import {keepPreviousData} from '@tanstack/react-query';
import {useIsOnline} from './useIsOnline';

/**
 * The `placeholderData` of a search, which keeps the previous rows while the next ones load.
 * Offline, they would stay and be taken for the new search's results.
 */
export function useSearchPlaceholder() {
  return useIsOnline() ? keepPreviousData : undefined;
}
