import {useQuery} from '@tanstack/react-query';
import {useServices} from '../native/services';

/**
 * Resolves a `FileStorage` path on each use, because an iOS update moves the documents directory.
 * `version` identifies the content of a file that can be replaced while it is shown.
 */
export function useStoredFileUriQuery(path: string, version?: string) {
  const {fileStorage} = useServices();
  return useQuery({
    queryKey: ['storedFileUri', path, version],
    queryFn: () => fileStorage.getUri(path),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}
