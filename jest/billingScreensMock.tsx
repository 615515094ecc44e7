import {View} from 'react-native';
import {Stack} from '../src/navigation/navigators';

/** An empty Paywall route, for tests of what leads to it. */
export const billingScreens = <Stack.Screen name="Paywall" component={View} />;
