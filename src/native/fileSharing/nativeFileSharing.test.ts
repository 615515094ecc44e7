import Share from 'react-native-share';
import {nativeFileSharing} from './nativeFileSharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  uri: 'file:///documents/tool.pdf',
  name: 'Hydration tracker.pdf',
  mimeType: 'application/pdf',
};

test('the share sheet receives the URI and MIME type', async () => {
  await nativeFileSharing.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: FILE.uri, type: 'application/pdf'}),
  );
});

test('dismissing the share sheet is not an error', async () => {
  jest
    .mocked(Share.open)
    .mockImplementationOnce(async ({failOnCancel = true}) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return {success: false, dismissedAction: true, message: ''};
    });

  await expect(nativeFileSharing.shareFile(FILE)).resolves.toBeUndefined();
});
