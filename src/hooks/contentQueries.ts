import {useQuery} from '@tanstack/react-query';
import {
  type Catalogue,
  type ContentItem,
  fetchCatalogue,
  fetchContentDetail,
} from '../api/content';
import {useServices} from '../native/services';
import {CATALOGUE_QUERY_KEY, saveCatalogue} from '../query/catalogueStorage';

export const contentKeys = {
  catalogue: CATALOGUE_QUERY_KEY,
  detail: (contentId: string) => ['contentDetail', contentId],
  downloadRefresh: (contentId: string) => [
    ...CATALOGUE_QUERY_KEY,
    'downloadRefresh',
    contentId,
  ],
} as const;

export function useCatalogueQuery() {
  const {crashReporter, fileStorage} = useServices();
  return useQuery({
    queryKey: contentKeys.catalogue,
    async queryFn({client, queryKey}) {
      const cachedCatalogue = client.getQueryData<Catalogue>(queryKey);
      const catalogue = await fetchCatalogue(cachedCatalogue);
      if (catalogue !== cachedCatalogue) {
        saveCatalogue(catalogue, fileStorage).catch(error =>
          crashReporter.reportError(error),
        );
      }
      return catalogue;
    },
    select: selectItems,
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
