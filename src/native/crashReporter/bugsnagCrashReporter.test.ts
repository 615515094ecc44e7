import Bugsnag from '@bugsnag/react-native';
import {createBugsnagCrashReporter} from './bugsnagCrashReporter';

const mockClient = {
  setUser: jest.fn(),
  addMetadata: jest.fn(),
  notify: jest.fn(),
};

jest.mock('@bugsnag/react-native', () => ({start: jest.fn(() => mockClient)}));

beforeEach(() => jest.clearAllMocks());

test('a build without a key never starts Bugsnag, which would throw', () => {
  createBugsnagCrashReporter(false).reportError(new Error('sync failed'));

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

test('a handled error is sent', () => {
  const error = new Error('sync failed');

  createBugsnagCrashReporter(true).reportError(error);

  expect(mockClient.notify).toHaveBeenCalledWith(error);
});

test('reports are tagged with the id and role, and no name or e-mail address', () => {
  createBugsnagCrashReporter(true).setUser({id: '7', role: 'member'});

  expect(mockClient.setUser.mock.calls).toEqual([['7']]);
  expect(mockClient.addMetadata.mock.calls).toEqual([
    ['user', 'role', 'member'],
  ]);
});
