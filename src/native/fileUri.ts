const FILE_SCHEME = 'file://';

export function convertPathToUri(absolutePath: string): string {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

/** react-native-blob-util takes plain paths on iOS, while the pickers return URIs. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
