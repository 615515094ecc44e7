import {ForgottenPasswordScreen} from '../../screens/auth/ForgottenPasswordScreen';
import {RegistrationScreen} from '../../screens/auth/RegistrationScreen';
import {ResetPasswordScreen} from '../../screens/auth/ResetPasswordScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {WelcomeScreen} from '../../screens/auth/WelcomeScreen';
import {Stack} from '../navigators';

export type AuthParamList = {
  Welcome: undefined;
  Registration: undefined;
  SignIn: {email: string} | undefined;
  ForgottenPassword: {email: string};
  ResetPassword: {email: string};
};

export const authScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Registration" component={RegistrationScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen
      name="ForgottenPassword"
      component={ForgottenPasswordScreen}
    />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);
