import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {SpaceId} from '../api/content';
import {SpaceScreen} from '../screens/spaces/SpaceScreen';
import {SpacesScreen} from '../screens/spaces/SpacesScreen';
import {ToolsScreen} from '../screens/tools/ToolsScreen';
import {stackScreenOptions} from './navigators';

export type SpacesStackParamList = {
  SpacesRoot: undefined;
  Space: {spaceId: SpaceId};
  Tools: undefined;
};

const SpacesStack = createNativeStackNavigator<SpacesStackParamList>();

export function SpacesNavigator() {
  return (
    <SpacesStack.Navigator screenOptions={stackScreenOptions}>
      <SpacesStack.Screen name="SpacesRoot" component={SpacesScreen} />
      <SpacesStack.Screen name="Space" component={SpaceScreen} />
      <SpacesStack.Screen name="Tools" component={ToolsScreen} />
    </SpacesStack.Navigator>
  );
}
