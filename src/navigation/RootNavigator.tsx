import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import type {User} from '../api/auth';
import {CurrentUserContext} from '../hooks/useCurrentUser';
import {useLiveUpdates} from '../hooks/useLiveUpdates';
import {useServices} from '../native/services';
import {useAppSelector} from '../store/store';
import {useTheme} from '../themes/useTheme';
import {CoachNavigator} from './CoachNavigator';
import {EditorNavigator} from './EditorNavigator';
import {authScreens} from './groups/authScreens';
import {onboardingScreens} from './groups/onboardingScreens';
import {MemberNavigator} from './MemberNavigator';
import {navigationRef, Stack, stackScreenOptions} from './navigators';

const roleNavigators = {
  member: MemberNavigator,
  coach: CoachNavigator,
  editor: EditorNavigator,
};

function renderNavigator(user: User | null) {
  if (!user) {
    return (
      <Stack.Navigator screenOptions={stackScreenOptions}>
        {authScreens}
      </Stack.Navigator>
    );
  }
  if (user.role === 'member' && !user.hasProfile) {
    return (
      <Stack.Navigator screenOptions={stackScreenOptions}>
        {onboardingScreens}
      </Stack.Navigator>
    );
  }
  const RoleNavigator = roleNavigators[user.role];
  return <RoleNavigator />;
}

export function RootNavigator() {
  const {crashReporter} = useServices();
  const {colors, isDark} = useTheme();
  const user = useAppSelector(state => state.authSession.user);
  useEffect(
    () => crashReporter.setUser(user && {id: user.id, role: user.role}),
    [crashReporter, user],
  );
  useLiveUpdates(user?.id);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <CurrentUserContext value={user}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <NavigationContainer
        // A different user starts with no navigation history.
        key={user?.id}
        ref={navigationRef}
        documentTitle={{enabled: false}}
        theme={{
          ...baseTheme,
          colors: {...baseTheme.colors, background: colors.background},
        }}>
        {renderNavigator(user)}
      </NavigationContainer>
    </CurrentUserContext>
  );
}
