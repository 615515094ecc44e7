import {NotificationSettingsScreen} from '../../screens/notifications/NotificationSettingsScreen';
import {Stack} from '../navigators';

export type NotificationParamList = {
  NotificationSettings: undefined;
};

export const notificationScreens = (
  <Stack.Screen
    name="NotificationSettings"
    component={NotificationSettingsScreen}
  />
);
