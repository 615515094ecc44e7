import {fireEvent, render, screen} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import {NativePdfViewer} from './NativePdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

const URI = 'file:///documents/tool.pdf';

test('the viewer opens the stored file', () => {
  render(<NativePdfViewer uri={URI} onError={jest.fn()} />);

  expect(screen.UNSAFE_getByType(Pdf)).toHaveProp('source', {uri: URI});
});

test('onLoad receives only the page count', () => {
  const onLoad = jest.fn();
  render(<NativePdfViewer uri={URI} onLoad={onLoad} onError={jest.fn()} />);

  fireEvent(
    screen.UNSAFE_getByType(Pdf),
    'loadComplete',
    3,
    '/documents/tool.pdf',
  );

  expect(onLoad.mock.calls).toEqual([[3]]);
});
