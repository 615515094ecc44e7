import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {nativeFilePicker} from './nativeFilePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
}));

const CONTENT_URI = 'content://downloads/7';

function selectDocument() {
  (pick as jest.Mock).mockResolvedValue([
    {uri: CONTENT_URI, name: 'sleep.mp3', type: 'audio/mpeg', size: 900},
  ]);
}

test('a picked photo has its URI, name, MIME type and size', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      {
        uri: 'file:///tmp/a.jpg',
        fileName: 'a.jpg',
        type: 'image/jpeg',
        fileSize: 42,
      },
    ],
  });

  expect(await nativeFilePicker.pickPhoto()).toEqual({
    outcome: 'picked',
    file: {
      uri: 'file:///tmp/a.jpg',
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 42,
    },
  });
});

test('closing the photo library is a cancellation', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

  expect(await nativeFilePicker.pickVideo()).toEqual({outcome: 'cancelled'});
});

test('the permission error code is a denial', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({errorCode: 'permission'});

  expect(await nativeFilePicker.pickPhoto()).toEqual({outcome: 'denied'});
});

test('another error code rejects with its message', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(nativeFilePicker.pickPhoto()).rejects.toThrow(
    'Unsupported file type',
  );
});

test('a picked document refers to its local copy', async () => {
  selectDocument();
  jest.mocked(keepLocalCopy).mockResolvedValue([
    {
      status: 'success',
      sourceUri: CONTENT_URI,
      localUri: 'file:///cache/sleep.mp3',
    },
  ]);

  expect(await nativeFilePicker.pickDocument('audio')).toEqual({
    outcome: 'picked',
    file: {
      uri: 'file:///cache/sleep.mp3',
      name: 'sleep.mp3',
      mimeType: 'audio/mpeg',
      sizeBytes: 900,
    },
  });
});

test('a failed local copy rejects', async () => {
  selectDocument();
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      {status: 'error', sourceUri: CONTENT_URI, copyError: 'No space left'},
    ]);

  await expect(nativeFilePicker.pickDocument('audio')).rejects.toThrow(
    'No space left',
  );
});

test('closing the document picker is a cancellation', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await nativeFilePicker.pickDocument('pdf')).toEqual({
    outcome: 'cancelled',
  });
});
