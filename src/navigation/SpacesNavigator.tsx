import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SpacesScreen} from '../screens/spaces/SpacesScreen';
import {stackScreenOptions} from './navigators';

export type SpacesStackParamList = {SpacesRoot: undefined; Tools: undefined};

const SpacesStack = createNativeStackNavigator<SpacesStackParamList>();

export function SpacesNavigator() {
  return (
    <SpacesStack.Navigator screenOptions={stackScreenOptions}>
      <SpacesStack.Screen name="SpacesRoot" component={SpacesScreen} />
    </SpacesStack.Navigator>
  );
}
