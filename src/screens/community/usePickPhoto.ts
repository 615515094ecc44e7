import {useMutation} from '@tanstack/react-query';
import {assertFileSize} from '../../api/media';
import type {LocalFile} from '../../native/LocalFile';
import {useServices} from '../../native/services';

/** Opens the photo library. The mutation's data is the picker's outcome. */
export function usePickPhoto(onPicked: (file: LocalFile) => void) {
  const {filePicker} = useServices();
  return useMutation({
    async mutationFn() {
      const result = await filePicker.pickPhoto();
      if (result.outcome === 'picked') {
        assertFileSize(result.file, 'image');
        onPicked(result.file);
      }
      return result.outcome;
    },
  });
}
