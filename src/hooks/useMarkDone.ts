import {useNavigation} from '@react-navigation/native';
import type {ContentItem} from '../api/content';
import {contentWatched} from '../store/programmeSlice';
import {useAppDispatch} from '../store/store';
import {useSessionRecorder} from './useSessionRecorder';

interface DoneSession {
  content: Pick<ContentItem, 'id' | 'durationSec'>;
  plannedSessionId?: string;
}

/** Returns a function that records a session as done without playing it, and opens the rating. */
export function useMarkDone() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {recordCompletion} = useSessionRecorder();
  return function markDone({content, plannedSessionId}: DoneSession): void {
    // The second tap of a double tap arrives while the rating slides in.
    if (!navigation.isFocused()) {
      return;
    }
    const log = recordCompletion(
      {contentId: content.id, plannedSessionId},
      content.durationSec ?? 0,
    );
    dispatch(contentWatched(content.id));
    navigation.navigate('SessionRating', {log});
  };
}
