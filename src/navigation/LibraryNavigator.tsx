import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {LibraryScreen} from '../screens/library/LibraryScreen';
import {stackScreenOptions} from './navigators';

export type LibraryStackParamList = {LibraryRoot: undefined};

const LibraryStack = createNativeStackNavigator<LibraryStackParamList>();

export function LibraryNavigator() {
  return (
    <LibraryStack.Navigator screenOptions={stackScreenOptions}>
      <LibraryStack.Screen name="LibraryRoot" component={LibraryScreen} />
    </LibraryStack.Navigator>
  );
}
