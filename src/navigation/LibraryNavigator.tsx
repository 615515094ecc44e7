import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {DisciplineId} from '../api/content';
import {LibraryScreen} from '../screens/library/LibraryScreen';
import {VideoListScreen} from '../screens/library/VideoListScreen';
import {stackScreenOptions} from './navigators';

export type LibraryStackParamList = {
  LibraryRoot: undefined;
  /** Without a discipline, the screen searches every video. */
  VideoList: {disciplineId?: DisciplineId};
};

const LibraryStack = createNativeStackNavigator<LibraryStackParamList>();

export function LibraryNavigator() {
  return (
    <LibraryStack.Navigator screenOptions={stackScreenOptions}>
      <LibraryStack.Screen name="LibraryRoot" component={LibraryScreen} />
      <LibraryStack.Screen name="VideoList" component={VideoListScreen} />
    </LibraryStack.Navigator>
  );
}
