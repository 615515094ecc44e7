import {useStoredPhotoUri} from '../../../hooks/usePostOutbox';
import type {StoredPhoto} from '../../../store/outbox/communityOperations';
import {PhotoFrame} from './PhotoFrame';

export function QueuedPhoto({photo}: {photo: StoredPhoto}) {
  return <PhotoFrame uri={useStoredPhotoUri(photo)} />;
}
