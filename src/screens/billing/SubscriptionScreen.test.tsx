import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {pressButton} from '../../../jest/accountActions';
import {
  mockBillingApi,
  MONTHLY_ID,
  PREMIUM_ENTITLEMENT,
} from '../../../jest/billingFixtures';
import {createUser} from '../../../jest/factories';
import {navigateTo, renderApp} from '../../../jest/renderApp';
import {createTestServices} from '../../../jest/services';

let server;

beforeEach(() => {
  server = mockBillingApi();
});

async function openSubscription(overrides) {
  server.entitlement = {...PREMIUM_ENTITLEMENT, ...overrides};
  await renderApp();
  await navigateTo('Subscription');
}

test.each([
  [true, 'Renews on 14 March 2099'],
  [false, 'Ends on 14 March 2099, and won’t renew'],
])('with willRenew %s the screen says "%s"', async (willRenew, text) => {
  await openSubscription({willRenew});

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  ['app_store', 'https://apps.apple.com/account/subscriptions'],
  ['google_play', 'https://play.google.com/store/account/subscriptions'],
])('a subscription from %s links to that store', async (store, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSubscription({store});

  await pressButton(/^Manage in/);

  expect(openUrl).toHaveBeenLastCalledWith(url);
});

test('a lapsed subscriber can subscribe again', async () => {
  await openSubscription({active: false});
  await screen.findByText(/^Your Premium subscription has ended/);

  await pressButton('See Premium plans');
  await pressButton(/^Subscribe for/);

  expect(await screen.findByText('Yearly plan')).toBeOnTheScreen();
});

test('Restore in Settings changes the Subscription row from Free to Premium', async () => {
  const user = createUser();
  const services = createTestServices();
  await services.purchases.buy(MONTHLY_ID, user.id);
  await AsyncStorage.clear();
  await renderApp({user, services});
  await navigateTo('Settings');
  await screen.findByRole('button', {name: 'Free'});

  await pressButton('Restore purchases');

  expect(
    await screen.findByRole('button', {name: 'Premium'}),
  ).toBeOnTheScreen();
});

test('a purchase clears an earlier "Nothing to restore"', async () => {
  await openSubscription({active: false});
  await pressButton('Restore purchases');
  await screen.findByText('Nothing to restore');

  await pressButton('See Premium plans');
  await pressButton(/^Subscribe for/);

  await screen.findByText('Yearly plan');
  expect(screen.queryByText('Nothing to restore')).not.toBeOnTheScreen();
});
