import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/native/createNativeServices';
import {storePurchases} from './src/native/purchases/storePurchases';

// Babel inlines both variables when the bundle is built; see docs/building.md.
const nativeServices = createNativeServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  hasBugsnagKey: Boolean(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
});
const services = {...nativeServices, purchases: storePurchases};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
