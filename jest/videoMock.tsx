import {useImperativeHandle} from 'react';
import {View} from 'react-native';

export const seekMock = jest.fn();

/** Replaces react-native-video with a view that holds its props. jest/video.ts drives it. */
export default function VideoMock({ref, testID = 'video', ...props}) {
  useImperativeHandle(ref, () => ({seek: seekMock}));
  return <View testID={testID} {...props} />;
}
