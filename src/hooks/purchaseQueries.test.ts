import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {apiMock, createErrorBody} from '../../jest/apiMock';
import {
  mockBillingApi,
  MONTHLY_ID,
  PREMIUM_ENTITLEMENT,
} from '../../jest/billingFixtures';
import {createUser} from '../../jest/factories';
import {navigateTo, renderApp} from '../../jest/renderApp';
import {createTestServices} from '../../jest/services';

const user = createUser();

let server, services, purchases;

beforeEach(() => {
  server = mockBillingApi();
  services = createTestServices();
  purchases = services.purchases;
});

async function launchOnSubscription(expectedText) {
  await renderApp({user, services});
  await navigateTo('Subscription');
  await screen.findByText(expectedText);
}

async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

async function expectAllFinished() {
  await waitFor(async () =>
    expect(await purchases.getUnfinishedPurchases()).toEqual([]),
  );
}

test('a return to the foreground checks the entitlement', async () => {
  await launchOnSubscription('You’re on the free plan');
  server.entitlement = PREMIUM_ENTITLEMENT;

  await returnToForeground();

  expect(await screen.findByText('Yearly plan')).toBeOnTheScreen();
});

describe('a purchase that was paid before the app closed', () => {
  beforeEach(() => purchases.buy(MONTHLY_ID, user.id));

  test('is granted and finished on the next launch', async () => {
    await launchOnSubscription('Yearly plan');

    await expectAllFinished();
  });

  test.each([
    [503, 'store_unavailable'],
    [409, 'purchase_owner_mismatch'],
  ])('stays unfinished after a %i', async (status, code) => {
    server.syncFailure = [status, createErrorBody(code)];

    await launchOnSubscription('You’re on the free plan');

    await waitFor(() => expect(apiMock.history.post.length).toBe(1));
    expect(await purchases.getUnfinishedPurchases()).toHaveLength(1);
  });

  test('is sent again on a return to the foreground', async () => {
    server.syncFailure = [503, createErrorBody('store_unavailable')];
    await launchOnSubscription('You’re on the free plan');
    server.syncFailure = null;

    await returnToForeground();

    expect(await screen.findByText('Yearly plan')).toBeOnTheScreen();
  });

  test('is finished if the server recorded it as expired', async () => {
    server.syncFailure = [422, createErrorBody('purchase_inactive')];

    await launchOnSubscription('You’re on the free plan');

    await expectAllFinished();
  });
});
