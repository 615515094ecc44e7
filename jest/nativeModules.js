import {NativeModules} from 'react-native';

// Replaces only the native half of each library, so that its JavaScript and our adapters run.

jest.mock('expo-modules-core', () => ({requireNativeModule: () => ({})}));

function createModule(members = {}) {
  return {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({}),
    ...members,
  };
}

const resolveTo = value => async () => value;

export const keychainEntries = new Map();

Object.assign(NativeModules, {
  BugsnagReactNative: createModule(),
  ImagePicker: createModule(),
  NativePurchases: createModule({
    getActivePurchases: resolveTo([]),
    getUnfinishedPurchases: resolveTo([]),
    onPurchase: () => ({remove() {}}),
  }),
  NotifeeApiModule: createModule({
    cancelAllNotifications: resolveTo(),
    cancelTriggerNotifications: resolveTo(),
    createChannel: resolveTo(),
    getInitialNotification: resolveTo(null),
    getNotificationSettings: resolveTo({
      authorizationStatus: 0,
      android: {},
      ios: {},
    }),
    setBadgeCount: resolveTo(),
  }),
  ReactNativeBlobUtil: createModule({
    fetchBlob() {},
    fetchBlobForm() {},
    getConstants: () => ({DocumentDir: '/documents', CacheDir: '/cache'}),
    exists: (_path, callback) => callback(false),
  }),
  RNDocumentPicker: createModule(),
  RNKeychainManager: createModule({
    resetGenericPasswordForOptions: async ({service}) =>
      keychainEntries.delete(service),
    getGenericPasswordForOptions: async ({service}) =>
      keychainEntries.get(service) ?? false,
    setGenericPasswordForOptions: async ({service}, username, password) =>
      keychainEntries.set(service, {username, password}),
  }),
  RNShare: createModule(),
});
