import {createComment, createPost} from '../../api/community';
import {uploadMedia} from '../../api/media';
import type {LocalFile} from '../../native/LocalFile';
import type {AppServices} from '../../native/services';
import {addOwnComment, addOwnPost} from '../../query/communityCache';
import type {OutboxOperation} from './OutboxOperation';

/** A copy in `FileStorage`, which survives a restart. */
export interface StoredPhoto extends Omit<LocalFile, 'uri'> {
  path: string;
}

export interface QueuedPost {
  id: string;
  text: string;
  photo: StoredPhoto | null;
}

export interface QueuedComment {
  id: string;
  postId: string;
  text: string;
}

async function uploadPhoto(
  {path, ...metadata}: StoredPhoto,
  {fileStorage, fileUploader}: AppServices,
): Promise<string | undefined> {
  // The copy is removed once the post is stored, so without it this attempt is a repeat.
  if (!(await fileStorage.exists(path))) {
    return undefined;
  }
  const file = {...metadata, uri: await fileStorage.getUri(path)};
  return (await uploadMedia(fileUploader, file, 'image')).key;
}

export const createPostOperation: OutboxOperation<QueuedPost> = {
  queue: 'community',
  async send({id, text, photo}, {queryClient, services}) {
    const imageKey = photo ? await uploadPhoto(photo, services) : undefined;
    const post = await createPost({id, text, imageKey});
    if (photo) {
      await services.fileStorage.remove(photo.path);
    }
    addOwnPost(queryClient, post);
  },
};

export const createCommentOperation: OutboxOperation<QueuedComment> = {
  queue: 'community',
  async send({id, postId, text}, {queryClient}) {
    addOwnComment(queryClient, postId, await createComment(postId, {id, text}));
  },
};
