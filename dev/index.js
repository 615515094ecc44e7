import {AppRegistry, Platform} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createNativeServices} from '../src/native/createNativeServices';
import {DevMenuItems} from './DevMenuItems';
import {addStoreMenuItems} from './purchases/addStoreMenuItems';
import {FakePurchases} from './purchases/FakePurchases';
import {keychainAccountStorage} from './purchases/keychainAccountStorage';

// The Android emulator reaches its host at 10.0.2.2.
const DEFAULT_API_URL = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:8000`;

const nativeServices = createNativeServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL,
  hasBugsnagKey: false,
});
const purchases = new FakePurchases(keychainAccountStorage);
const services = {...nativeServices, purchases};

addStoreMenuItems(purchases);

AppRegistry.registerComponent(appName, () => () => (
  <App services={services}>
    <DevMenuItems />
  </App>
));
