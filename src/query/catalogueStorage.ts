import type {QueryClient} from '@tanstack/react-query';
import type {Catalogue} from '../api/content';
import type {FileStorage} from '../native/fileStorage/FileStorage';

export const CATALOGUE_QUERY_KEY = ['catalogue'] as const;

// The catalogue has its own file. The other queries share one AsyncStorage value, which is
// rewritten on every change to the cache and is limited to about 2 MB on Android.
const CATALOGUE_PATH = 'catalogue.json';

interface StoredCatalogue {
  catalogue: Catalogue;
  updatedAt: number;
}

export function saveCatalogue(
  catalogue: Catalogue,
  fileStorage: FileStorage,
): Promise<void> {
  const stored: StoredCatalogue = {catalogue, updatedAt: Date.now()};
  return fileStorage.writeText(CATALOGUE_PATH, JSON.stringify(stored));
}

export async function restoreCatalogue(
  queryClient: QueryClient,
  fileStorage: FileStorage,
): Promise<void> {
  try {
    const {catalogue, updatedAt}: StoredCatalogue = JSON.parse(
      await fileStorage.readText(CATALOGUE_PATH),
    );
    queryClient.setQueryData(CATALOGUE_QUERY_KEY, catalogue, {updatedAt});
  } catch {
    // The file is missing or truncated. The next fetch replaces it.
  }
}
