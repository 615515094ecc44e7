import type {SessionLogInput} from '../../api/sessionLogs';
import {PlayerScreen} from '../../screens/player/PlayerScreen';
import {SessionRatingScreen} from '../../screens/player/SessionRatingScreen';
import {Stack} from '../navigators';

export type PlayerParamList = {
  Player: {contentId: string; plannedSessionId?: string};
  /** `log` is already in the outbox; the rating is added to it. */
  SessionRating: {log: SessionLogInput};
};

export const playerScreens = (
  <>
    <Stack.Screen name="Player" component={PlayerScreen} />
    <Stack.Screen name="SessionRating" component={SessionRatingScreen} />
  </>
);
