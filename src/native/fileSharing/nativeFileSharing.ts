import Share from 'react-native-share';
import type {FileSharing, SharedFile} from './FileSharing';

export const nativeFileSharing: FileSharing = {
  async shareFile({uri, name, mimeType}: SharedFile): Promise<void> {
    await Share.open({
      url: uri,
      type: mimeType,
      title: name,
      failOnCancel: false,
    });
  },
};
