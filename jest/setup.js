import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {format} from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-video', () => require('./videoMock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => {
  const {FakeSocket} = require('./fakes/FakeSocket');
  return {io: (url, options) => new FakeSocket(url, options)};
});

configure({asyncUtilTimeout: 15_000});

// React captures a stack trace for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 6;

let consoleErrors;

beforeEach(async () => {
  const {Dimensions} = require('react-native');
  const screenSize = {width: 390, height: 844, scale: 3, fontScale: 1};
  Dimensions.set({window: screenSize, screen: screenSize});
  await AsyncStorage.clear();
  consoleErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...args) => consoleErrors.push(format(...args)));
});

afterEach(() => {
  if (consoleErrors.length > 0) {
    throw new Error(`console.error was called:\n${consoleErrors.join('\n')}`);
  }
});
