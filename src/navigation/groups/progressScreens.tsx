import {FitnessCheckScreen} from '../../screens/progress/FitnessCheckScreen';
import {ProgressScreen} from '../../screens/progress/ProgressScreen';
import {SessionHistoryScreen} from '../../screens/progress/SessionHistoryScreen';
import {Stack} from '../navigators';

export type ProgressParamList = {
  Progress: undefined;
  FitnessCheck: undefined;
  /** A coach passes `memberId`. */
  SessionHistory: {memberId?: string};
};

export const sessionHistoryScreen = (
  <Stack.Screen name="SessionHistory" component={SessionHistoryScreen} />
);

export const progressScreens = (
  <>
    <Stack.Screen name="Progress" component={ProgressScreen} />
    <Stack.Screen name="FitnessCheck" component={FitnessCheckScreen} />
    {sessionHistoryScreen}
  </>
);
