import {v4 as generateUuid} from 'uuid';
import type {LocalFile} from '../native/LocalFile';
import {useServices} from '../native/services';
import type {
  QueuedPost,
  StoredPhoto,
} from '../store/outbox/communityOperations';
import type {OutboxEntry} from '../store/outbox/outboxSlice';
import {useOutbox} from './useOutbox';

/** The outbox of posts, which keeps a copy of each queued post's photo. */
export function usePostOutbox() {
  const {fileStorage} = useServices();
  const outbox = useOutbox('createPost');

  async function storePhoto(file: LocalFile, id: string): Promise<StoredPhoto> {
    const {name, mimeType, sizeBytes} = file;
    // iOS's image loader appends .png to a local path that has no extension.
    const path = `posts/${id}.jpg`;
    await fileStorage.copyFile(file, path);
    return {path, name, mimeType, sizeBytes};
  }

  return {
    retry: outbox.retry,
    async enqueue(text: string, file: LocalFile | null): Promise<void> {
      const id = generateUuid();
      outbox.enqueue({id, text, photo: file && (await storePhoto(file, id))});
    },
    async discard({id, payload}: OutboxEntry<QueuedPost>): Promise<void> {
      outbox.discard(id);
      if (payload.photo) {
        await fileStorage.remove(payload.photo.path);
      }
    },
  };
}
