import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Files from 'lucide-react-native/icons/files';
import {ContentListScreen} from '../screens/editor/ContentListScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {editorScreens} from './groups/editorScreens';
import {settingsScreens} from './groups/settingsScreens';
import {FloatingTabBar} from './components/FloatingTabBar';
import {Stack, stackScreenOptions, Tab} from './navigators';

const icons = {
  Content: Files,
  AddContent: CirclePlus,
  Account: CircleUserRound,
};

function EditorTabs() {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <FloatingTabBar {...props} icons={icons} />}>
      <Tab.Screen name="Content" component={ContentListScreen} />
      {/* This tab is never selected: it opens the form over the tabs. */}
      <Tab.Screen
        name="AddContent"
        component={ContentListScreen}
        listeners={({navigation}) => ({
          tabPress(event) {
            event.preventDefault();
            navigation.getParent()?.navigate('ContentForm');
          },
        })}
      />
      <Tab.Screen name="Account" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function EditorNavigator() {
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="Tabs" component={EditorTabs} />
      {editorScreens}
      {settingsScreens}
    </Stack.Navigator>
  );
}
