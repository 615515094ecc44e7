import {SessionDetailScreen} from '../../screens/programme/SessionDetailScreen';
import {Stack} from '../navigators';

export type ProgrammeParamList = {
  SessionDetail: {contentId: string; plannedSessionId?: string};
};

export const programmeScreens = (
  <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
);
