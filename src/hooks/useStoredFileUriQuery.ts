import {useQuery} from '@tanstack/react-query';
import {useServices} from '../native/services';

/** Resolves a `FileStorage` path on each use, because an iOS update moves the documents directory. */
export function useStoredFileUriQuery(path: string) {
  const {fileStorage} = useServices();
  return useQuery({
    queryKey: ['storedFileUri', path],
    queryFn: () => fileStorage.getUri(path),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}
