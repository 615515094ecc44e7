import {useStoredFileUriQuery} from '../../hooks/useStoredFileUriQuery';
import type {StoredPhoto} from '../../store/outbox/communityOperations';
import {PhotoFrame} from './PhotoFrame';

export function QueuedPhoto({photo}: {photo: StoredPhoto}) {
  return <PhotoFrame uri={useStoredFileUriQuery(photo.path).data} />;
}
