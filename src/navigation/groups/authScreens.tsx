import {WelcomeScreen} from '../../screens/auth/WelcomeScreen';
import {Stack} from '../navigators';

export type AuthParamList = {
  Welcome: undefined;
};

export const authScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </>
);
