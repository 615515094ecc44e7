import type {Page} from '@playwright/test';
import type {StoreMode} from '../../dev/purchases/FakePurchases';
import {seededAccounts, signInToApi} from '../support/accounts';
import {failRequests, navigateTo, openApp, setOffline} from '../support/app';
import {pressRestore, pressSubscribe, setStoreMode} from '../support/store';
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
    await page.getByText(expectedText).waitFor();
  };
}

export const billingScenarios: ScreenScenarios = {
  async paywall(page) {
    await openPaywall(page);
    await page.getByRole('radiogroup').waitFor();
  },
  async 'paywall-loading'(page) {
    await openPaywall(page, 'slow');
    await page.getByText('Getting prices').waitFor();
  },
  async 'paywall-store-unavailable'(page) {
    await openPaywall(page, 'unavailable');
    await page.getByText('We couldn’t reach the store').waitFor();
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
    await page.getByText('Nothing to restore').waitFor();
  },
  async 'subscription-free'(page) {
    await openApp(page, seededAccounts.freeMember);
    await navigateTo(page, 'Subscription');
    await page.getByText('You’re on the free plan').waitFor();
  },
  async 'subscription-restored'(page) {
    await openApp(page, seededAccounts.subscriber);
    await navigateTo(page, 'Subscription');
    await pressRestore(page);
    await page.getByText('Premium is restored').waitFor();
  },
  async 'subscription-error'(page) {
    await failRequests(page, '/entitlement');
    await openApp(page, seededAccounts.subscriber);
    await navigateTo(page, 'Subscription');
    await page.getByText('We couldn’t load your subscription').waitFor();
  },
};
