import type {Page} from '@playwright/test';
import type {StoreMode} from '../../dev/purchases/FakePurchases';
import {seededAccounts, signInToApi} from '../support/accounts';
import {
  expectText,
  failRequests,
  navigateTo,
  openApp,
  setOffline,
  stubResponse,
} from '../support/app';
import {pressRestore, pressSubscribe, setStoreMode} from '../support/store';
import {createQueryScenarios} from './queryScenarios';
import type {ScreenScenario, ScreenScenarios} from './ScreenScenario';

async function openPaywall(page: Page, mode: StoreMode = 'succeed') {
  const member = await signInToApi(page, seededAccounts.freeMember);
  const {items} = await member.callApi('GET', '/content');
  const video = items.find(({title}) => title === 'Pilates for beginners');
  await openApp(page, member);
  await setStoreMode(page, mode);
  await navigateTo(page, 'Paywall', {contentId: video.id});
  await page.getByText(/^Unlock “/).waitFor();
}

async function openSubscription(page: Page) {
  await openApp(page, seededAccounts.subscriber);
  await navigateTo(page, 'Subscription');
}

function createPurchaseScenario(
  mode: StoreMode,
  expectedText: string,
): ScreenScenario {
  return async page => {
    // The seeded member must stay unsubscribed.
    await failRequests(page, '/entitlement/sync');
    await openPaywall(page);
    await page.getByRole('radiogroup').waitFor();
    await setStoreMode(page, mode);
    await pressSubscribe(page);
    return expectText(page, expectedText);
  };
}

export const billingScenarios: ScreenScenarios = {
  async paywall(page) {
    await openPaywall(page);
    await page.getByRole('radiogroup').waitFor();
  },
  async 'paywall-loading'(page) {
    await openPaywall(page, 'slow');
    return expectText(page, 'Getting prices');
  },
  async 'paywall-store-unavailable'(page) {
    await openPaywall(page, 'unavailable');
    return expectText(page, 'We couldn’t reach the store');
  },
  async 'paywall-offline'(page) {
    await openPaywall(page);
    await setOffline(page, true);
    await page.getByText('Reconnect to carry on').waitFor();
  },
  'paywall-purchasing': createPurchaseScenario('slow', 'Waiting for the store'),
  'paywall-pending': createPurchaseScenario(
    'pending',
    'Waiting for your payment',
  ),
  'paywall-cancelled': createPurchaseScenario('cancel', 'Purchase cancelled'),
  'paywall-failed': createPurchaseScenario(
    'fail',
    'The purchase didn’t go through',
  ),
  'paywall-unconfirmed': createPurchaseScenario(
    'succeed',
    'Your payment is safe',
  ),
  async 'paywall-nothing-to-restore'(page) {
    await openPaywall(page);
    await pressRestore(page);
    return expectText(page, 'Nothing to restore');
  },
  async 'subscription-free'(page) {
    await openApp(page, seededAccounts.freeMember);
    await navigateTo(page, 'Subscription');
    await page.getByText('You’re on the free plan').waitFor();
  },
  async 'subscription-ended'(page) {
    await stubResponse(page, '/entitlement', {
      active: false,
      productId: null,
      expiresAt: '2020-01-01T00:00:00Z',
      store: 'app_store',
      willRenew: false,
    });
    await openSubscription(page);
    await expectText(page, 'Your Premium subscription has ended');
  },
  async 'subscription-restored'(page) {
    await openSubscription(page);
    await pressRestore(page);
    return expectText(page, 'Premium is restored');
  },
  async 'subscription-offline'(page) {
    await openSubscription(page);
    await expectText(page, 'Goodstead Premium');
    await setOffline(page, true);
    await expectText(page, 'This is your saved copy');
  },
  ...createQueryScenarios('subscription', {
    open: openSubscription,
    path: '/entitlement',
  }),
};
