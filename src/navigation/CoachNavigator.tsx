import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Inbox from 'lucide-react-native/icons/inbox';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import {useInboxCount} from '../hooks/coachQueries';
import {useModerationQueueQuery} from '../hooks/moderationQueries';
import {InboxScreen} from '../screens/coach/InboxScreen';
import {MembersScreen} from '../screens/coach/MembersScreen';
import {ModerationScreen} from '../screens/moderation/ModerationScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {coachScreens} from './groups/coachScreens';
import {communityScreens} from './groups/communityScreens';
import {notificationScreens} from './groups/notificationScreens';
import {sessionHistoryScreen} from './groups/progressScreens';
import {settingsScreens} from './groups/settingsScreens';
import {FloatingTabBar} from './components/FloatingTabBar';
import {Stack, stackScreenOptions, Tab} from './navigators';
import {useTabNotifications} from './useTabNotifications';

const icons = {
  Inbox,
  Members: Users,
  Moderation: ShieldCheck,
  Account: CircleUserRound,
};

function CoachTabs() {
  const inboxCount = useInboxCount();
  useTabNotifications('inbox', inboxCount);
  const reportedItemCount = useModerationQueueQuery().data?.totalCount;
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <FloatingTabBar {...props} icons={icons} />}>
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{tabBarBadge: inboxCount}}
      />
      <Tab.Screen name="Members" component={MembersScreen} />
      <Tab.Screen
        name="Moderation"
        component={ModerationScreen}
        options={{tabBarBadge: reportedItemCount}}
      />
      <Tab.Screen name="Account" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function CoachNavigator() {
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="Tabs" component={CoachTabs} />
      {coachScreens}
      {communityScreens}
      {notificationScreens}
      {sessionHistoryScreen}
      {settingsScreens}
    </Stack.Navigator>
  );
}
