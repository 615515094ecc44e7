import {useQuery} from '@tanstack/react-query';
import {
  type Catalogue,
  type ContentItem,
  fetchCatalogue,
  fetchContentDetail,
} from '../api/content';

export const contentKeys = {
  catalogue: ['catalogue'],
  detail: (contentId: string) => ['contentDetail', contentId],
} as const;

export function useCatalogueQuery() {
  return useQuery({
    queryKey: contentKeys.catalogue,
    queryFn: ({client, queryKey}) =>
      fetchCatalogue(client.getQueryData<Catalogue>(queryKey)),
    select: selectItems,
    meta: {persist: true},
  });
}

function selectItems(catalogue: Catalogue): ContentItem[] {
  return catalogue.items;
}

/** Undefined until the catalogue has loaded, and after the item has left it. */
export function useCatalogueItem(
  contentId: string | null,
): ContentItem | undefined {
  return useCatalogueQuery().data?.find(item => item.id === contentId);
}

/** The item with its text and a signed media URL. The URL expires, so nothing is kept. */
export function useContentDetailQuery(contentId: string) {
  return useQuery({
    queryKey: contentKeys.detail(contentId),
    queryFn: () => fetchContentDetail(contentId),
    gcTime: 0,
    // A refetch changes the URL, which would restart playback.
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: false,
  });
}
