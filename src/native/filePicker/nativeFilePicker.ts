import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import type {LocalFile} from '../LocalFile';
import type {DocumentKind, FilePicker, PickResult} from './FilePicker';

const FALLBACK_NAME = 'file';
const FALLBACK_MIME_TYPE = 'application/octet-stream';
// The server scales photos down to this size, so more pixels only slow the upload.
const MAX_PHOTO_PIXELS = 1600;

const DOCUMENT_TYPES: Record<DocumentKind, string> = {
  audio: types.audio,
  pdf: types.pdf,
  // Android's document providers report no consistent MIME type for WebVTT or SRT.
  captions: types.allFiles,
};

async function pickFromLibrary(
  options: ImageLibraryOptions,
): Promise<PickResult> {
  const {didCancel, errorCode, errorMessage, assets} =
    await launchImageLibrary(options);
  if (didCancel) {
    return {outcome: 'cancelled'};
  }
  if (errorCode === 'permission') {
    return {outcome: 'denied'};
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    throw new Error(
      `launchImageLibrary returned no asset: ${errorMessage ?? errorCode}`,
    );
  }
  const file = {
    uri: asset.uri,
    name: asset.fileName ?? FALLBACK_NAME,
    mimeType: asset.type ?? FALLBACK_MIME_TYPE,
    sizeBytes: asset.fileSize ?? 0,
  };
  return {outcome: 'picked', file};
}

async function importDocument(kind: DocumentKind): Promise<LocalFile> {
  const [picked] = await pick({type: DOCUMENT_TYPES[kind]});
  const name = picked.name ?? FALLBACK_NAME;
  // Android returns a content:// URI, which has no path to stream from.
  const [copy] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName: name}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    mimeType: picked.type ?? FALLBACK_MIME_TYPE,
    sizeBytes: picked.size ?? 0,
  };
}

export const nativeFilePicker: FilePicker = {
  pickPhoto(): Promise<PickResult> {
    return pickFromLibrary({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_PIXELS,
      maxHeight: MAX_PHOTO_PIXELS,
      quality: 0.9,
    });
  },

  pickVideo(): Promise<PickResult> {
    // 'current' skips the transcoding that iOS would do first; the server transcodes.
    return pickFromLibrary({
      mediaType: 'video',
      assetRepresentationMode: 'current',
    });
  },

  async pickDocument(kind: DocumentKind): Promise<PickResult> {
    try {
      return {outcome: 'picked', file: await importDocument(kind)};
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return {outcome: 'cancelled'};
      }
      throw error;
    }
  },
};
