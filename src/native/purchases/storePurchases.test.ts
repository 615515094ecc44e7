import {Platform} from 'react-native';
import NativePurchases from './NativePurchases';
import {PRODUCT_IDS} from './Purchases';
import {storePurchases} from './storePurchases';

jest.mock('./NativePurchases', () => ({
  getPlans: jest.fn(),
  buy: jest.fn(),
  refreshPurchases: jest.fn(),
  getActivePurchases: jest.fn(),
  getUnfinishedPurchases: jest.fn(),
  finishPurchase: jest.fn(),
  onPurchase: jest.fn(),
}));

const [MONTHLY_ID, YEARLY_ID] = PRODUCT_IDS;
const USER_ID = '7d0c3f6e-5f0b-4c53-9a55-1f2b3c4d5e6f';
const MONTHLY_PRICE = {
  productId: MONTHLY_ID,
  displayPrice: '£9.99',
  price: 9.99,
  currencyCode: 'GBP',
};
const YEARLY_PRICE = {
  productId: YEARLY_ID,
  displayPrice: '£79.99',
  price: 79.99,
  currencyCode: 'GBP',
};
const NATIVE_PURCHASE = {
  productId: MONTHLY_ID,
  receipt: 'receipt',
  transactionId: '2001',
};
const PURCHASE = {
  ...NATIVE_PURCHASE,
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
} as const;

const nativeModule = jest.mocked(NativePurchases);

beforeEach(() => jest.clearAllMocks());

test("plans come monthly first, whatever the store's order", async () => {
  nativeModule.getPlans.mockResolvedValue([
    {...YEARLY_PRICE, billingPeriod: 'P1Y'},
    {...MONTHLY_PRICE, billingPeriod: 'P1M'},
  ]);

  expect(await storePurchases.getPlans()).toEqual([
    {...MONTHLY_PRICE, period: 'month'},
    {...YEARLY_PRICE, period: 'year'},
  ]);
});

test('getPlans rejects when no plan has a period that the paywall can state', async () => {
  nativeModule.getPlans.mockResolvedValue([
    {...MONTHLY_PRICE, billingPeriod: 'P3M'},
  ]);

  await expect(storePurchases.getPlans()).rejects.toThrow(MONTHLY_ID);
});

test("buy passes the user id and returns the purchase with the platform's store", async () => {
  nativeModule.buy.mockResolvedValue({
    outcome: 'purchased',
    purchase: NATIVE_PURCHASE,
  });

  expect(await storePurchases.buy(MONTHLY_ID, USER_ID)).toEqual({
    outcome: 'purchased',
    purchase: PURCHASE,
  });
  expect(nativeModule.buy).toHaveBeenCalledWith(MONTHLY_ID, USER_ID);
});

test('buy leaves the purchase unfinished', async () => {
  nativeModule.buy.mockResolvedValue({
    outcome: 'purchased',
    purchase: NATIVE_PURCHASE,
  });

  await storePurchases.buy(MONTHLY_ID, USER_ID);

  expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
});

test.each(['cancelled', 'pending'] as const)(
  'buy reports a %s purchase',
  async outcome => {
    nativeModule.buy.mockResolvedValue({outcome});

    expect(await storePurchases.buy(MONTHLY_ID, USER_ID)).toEqual({outcome});
  },
);

test('a store error is a failed outcome', async () => {
  const error = new Error('Play Billing responded with code 3');
  nativeModule.buy.mockRejectedValue(error);

  expect(await storePurchases.buy(MONTHLY_ID, USER_ID)).toEqual({
    outcome: 'failed',
    error,
  });
});

test('restore returns the subscription that the refresh finds', async () => {
  nativeModule.getActivePurchases.mockResolvedValue([]);
  nativeModule.refreshPurchases.mockImplementationOnce(async () => {
    nativeModule.getActivePurchases.mockResolvedValue([NATIVE_PURCHASE]);
  });

  expect(await storePurchases.restore()).toEqual(PURCHASE);
});

test('getEntitlement is null without a subscription, and never prompts for sign-in', async () => {
  nativeModule.getActivePurchases.mockResolvedValue([]);

  expect(await storePurchases.getEntitlement()).toBeNull();
  expect(nativeModule.refreshPurchases).not.toHaveBeenCalled();
});

test('unfinished purchases are listed', async () => {
  nativeModule.getUnfinishedPurchases.mockResolvedValue([NATIVE_PURCHASE]);

  expect(await storePurchases.getUnfinishedPurchases()).toEqual([PURCHASE]);
});

test('a purchase is finished by its transaction id', async () => {
  await storePurchases.finishPurchase(PURCHASE);

  expect(nativeModule.finishPurchase).toHaveBeenCalledWith('2001');
});

test('a purchase that completes later reaches the listener', () => {
  const listener = jest.fn();
  storePurchases.addPurchaseListener(listener);

  nativeModule.onPurchase.mock.lastCall![0](NATIVE_PURCHASE);

  expect(listener).toHaveBeenCalledWith(PURCHASE);
});
