import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/native/createNativeServices';

// Babel inlines both variables when the bundle is built; see docs/building.md.
const services = createNativeServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  hasBugsnagKey: Boolean(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
