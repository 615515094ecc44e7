import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNavigationContainerRef} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {RootStackParamList, TabParamList} from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();

export const stackScreenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait',
  // From iOS 26 a swipe anywhere goes back by default, which competes with the seek bar.
  fullScreenGestureEnabled: false,
};

/** For navigation from outside a screen, such as a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
