import {CoachMemberScreen} from '../../screens/coach/CoachMemberScreen';
import {CoachThreadScreen} from '../../screens/coach/CoachThreadScreen';
import {Stack} from '../navigators';

export type CoachParamList = {
  CoachMember: {memberId: string};
  CoachThread: {threadId: string};
};

export const coachScreens = (
  <>
    <Stack.Screen
      name="CoachMember"
      component={CoachMemberScreen}
      getId={({params}) => params.memberId}
    />
    <Stack.Screen name="CoachThread" component={CoachThreadScreen} />
  </>
);
