import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePlay from 'lucide-react-native/icons/square-play';
import Users from 'lucide-react-native/icons/users';
import {ContentAccessProvider} from '../components/ContentAccessProvider';
import {AudioProvider} from '../screens/audio/AudioProvider';
import {MiniPlayer} from '../screens/audio/components/MiniPlayer';
import {usePurchaseSync} from '../hooks/purchaseQueries';
import {useDownloadRefresh} from '../hooks/useDownloadRefresh';
import {useProfileSync} from '../hooks/useProfileSync';
import {useRatingDraftRecovery} from '../hooks/useRatingDraft';
import {useReminders} from '../hooks/useReminders';
import {useOwnThreadId, useThreadQuery} from '../hooks/chatQueries';
import {ChatScreen} from '../screens/chat/ChatScreen';
import {CommunityScreen} from '../screens/community/CommunityScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {LibraryNavigator} from './LibraryNavigator';
import {ProgrammeScreen} from '../screens/programme/ProgrammeScreen';
import {SpacesNavigator} from './SpacesNavigator';
import {billingScreens} from './groups/billingScreens';
import {communityScreens} from './groups/communityScreens';
import {contentScreens} from './groups/contentScreens';
import {notificationScreens} from './groups/notificationScreens';
import {playerScreens} from './groups/playerScreens';
import {programmeScreens} from './groups/programmeScreens';
import {progressScreens} from './groups/progressScreens';
import {settingsScreens} from './groups/settingsScreens';
import {FloatingTabBar} from './components/FloatingTabBar';
import {Stack, stackScreenOptions, Tab} from './navigators';
import {useTabNotifications} from './useTabNotifications';

const icons = {
  Home: House,
  Programme: CalendarCheck,
  Library: SquarePlay,
  Spaces: LayoutGrid,
  Community: Users,
  Coach: MessageCircle,
};

function MemberTabs() {
  const unreadCount = useThreadQuery(useOwnThreadId()).data?.unreadCount;
  useTabNotifications('chat', unreadCount);
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => (
        <FloatingTabBar {...props} icons={icons} accessory={<MiniPlayer />} />
      )}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Programme" component={ProgrammeScreen} />
      <Tab.Screen name="Library" component={LibraryNavigator} />
      <Tab.Screen name="Spaces" component={SpacesNavigator} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen
        name="Coach"
        component={ChatScreen}
        options={{tabBarBadge: unreadCount}}
      />
    </Tab.Navigator>
  );
}

export function MemberNavigator() {
  useDownloadRefresh();
  useProfileSync();
  usePurchaseSync();
  useRatingDraftRecovery();
  useReminders();
  return (
    <ContentAccessProvider>
      <AudioProvider>
        <Stack.Navigator screenOptions={stackScreenOptions}>
          <Stack.Screen name="Tabs" component={MemberTabs} />
          {billingScreens}
          {communityScreens}
          {contentScreens}
          {notificationScreens}
          {playerScreens}
          {programmeScreens}
          {progressScreens}
          {settingsScreens}
        </Stack.Navigator>
      </AudioProvider>
    </ContentAccessProvider>
  );
}
