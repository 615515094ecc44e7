import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import {
  type BuyResult,
  type Plan,
  PRODUCT_IDS,
  type Purchase,
  type Purchases,
} from '../../src/native/purchases/Purchases';

/** Each mode, with its label in the development controls. */
export const STORE_MODES = {
  succeed: 'Purchases succeed',
  cancel: 'Purchases are cancelled',
  fail: 'Purchases fail',
  pending: 'Payments stay pending',
  slow: 'The store is slow',
  unavailable: 'The store is unavailable',
};

export type StoreMode = keyof typeof STORE_MODES;

/** Holds the store account outside the app's own storage, so that it outlives a reinstall. */
export interface StoreAccountStorage {
  load(): Promise<string | null>;
  save(value: string): Promise<void>;
}

interface StoreAccount {
  chargeCount: number;
  subscription?: {userId: string; expiresAt: number; purchase: Purchase};
}

/** What this installation knows of the account. As with StoreKit, `restore` refreshes it. */
interface DeviceState {
  purchase: Purchase | null;
  isFinished: boolean;
}

const DEVICE_STATE_KEY = 'fakePurchases';
const SLOW_DELAY_MS = 20_000;
const [MONTHLY_ID, YEARLY_ID] = PRODUCT_IDS;
const PLANS: Plan[] = [
  {
    productId: MONTHLY_ID,
    displayPrice: '£9.99',
    price: 9.99,
    currencyCode: 'GBP',
    period: 'month',
  },
  {
    productId: YEARLY_ID,
    displayPrice: '£79.99',
    price: 79.99,
    currencyCode: 'GBP',
    period: 'year',
  },
];

async function loadDeviceState(): Promise<DeviceState> {
  const json = await AsyncStorage.getItem(DEVICE_STATE_KEY);
  return json ? JSON.parse(json) : {purchase: null, isFinished: true};
}

function saveDeviceState(state: DeviceState): Promise<void> {
  return AsyncStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
}

/** A store whose receipts only server/dev/purchase_verifier.py accepts. */
export class FakePurchases implements Purchases {
  private mode: StoreMode = 'succeed';
  private pendingPayment?: {productId: string; userId: string};
  private readonly listeners = new Set<(purchase: Purchase) => void>();
  private readonly slowCalls = new Set<() => void>();

  constructor(private readonly accountStorage: StoreAccountStorage) {}

  /** Also ends the delay of the calls that are waiting in the slow mode. */
  setMode(mode: StoreMode): void {
    this.mode = mode;
    this.slowCalls.forEach(endDelay => endDelay());
  }

  async getChargeCount(): Promise<number> {
    return (await this.loadAccount()).chargeCount;
  }

  async approvePendingPayment(): Promise<void> {
    if (this.pendingPayment) {
      const {productId, userId} = this.pendingPayment;
      this.pendingPayment = undefined;
      const purchase = await this.subscribe(productId, userId);
      this.listeners.forEach(listener => listener(purchase));
    }
  }

  async resetAccount(): Promise<void> {
    this.pendingPayment = undefined;
    await this.saveAccount({chargeCount: 0});
    await AsyncStorage.removeItem(DEVICE_STATE_KEY);
  }

  async getPlans(): Promise<Plan[]> {
    await this.connect();
    return PLANS;
  }

  async buy(productId: string, userId: string): Promise<BuyResult> {
    await this.waitIfSlow();
    switch (this.mode) {
      case 'cancel':
        return {outcome: 'cancelled'};
      case 'fail':
      case 'unavailable':
        return {outcome: 'failed', error: new Error(`mode is ${this.mode}`)};
      case 'pending':
        this.pendingPayment = {productId, userId};
        return {outcome: 'pending'};
      default:
        return {
          outcome: 'purchased',
          purchase: await this.subscribe(productId, userId),
        };
    }
  }

  async restore(): Promise<Purchase | null> {
    await this.connect();
    const purchase = (await this.loadAccount()).subscription?.purchase ?? null;
    await saveDeviceState({...(await loadDeviceState()), purchase});
    return purchase;
  }

  async getEntitlement(): Promise<Purchase | null> {
    return (await loadDeviceState()).purchase;
  }

  async getUnfinishedPurchases(): Promise<Purchase[]> {
    const {purchase, isFinished} = await loadDeviceState();
    return purchase && !isFinished ? [purchase] : [];
  }

  async finishPurchase(purchase: Purchase): Promise<void> {
    await saveDeviceState({purchase, isFinished: true});
  }

  addPurchaseListener(listener: (purchase: Purchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Charges unless `userId` is subscribed already. Another user replaces the subscription. */
  private async subscribe(
    productId: string,
    userId: string,
  ): Promise<Purchase> {
    let {chargeCount, subscription} = await this.loadAccount();
    if (
      subscription?.userId !== userId ||
      subscription.expiresAt < Date.now()
    ) {
      const expiresAt = dayjs()
        .add(1, productId === YEARLY_ID ? 'year' : 'month')
        .valueOf();
      const receipt = `fake:${productId}:${userId}:${expiresAt}`;
      subscription = {
        userId,
        expiresAt,
        purchase: {
          store: 'app_store',
          productId,
          receipt,
          transactionId: receipt,
        },
      };
      await this.saveAccount({chargeCount: chargeCount + 1, subscription});
    }
    await saveDeviceState({purchase: subscription.purchase, isFinished: false});
    return subscription.purchase;
  }

  private async connect(): Promise<void> {
    await this.waitIfSlow();
    if (this.mode === 'unavailable') {
      throw new Error('mode is unavailable');
    }
  }

  private async waitIfSlow(): Promise<void> {
    if (this.mode === 'slow') {
      await new Promise<void>(resolve => {
        const endDelay = () => {
          clearTimeout(timeout);
          this.slowCalls.delete(endDelay);
          resolve();
        };
        const timeout = setTimeout(endDelay, SLOW_DELAY_MS);
        this.slowCalls.add(endDelay);
      });
    }
  }

  private async loadAccount(): Promise<StoreAccount> {
    const json = await this.accountStorage.load();
    return json ? JSON.parse(json) : {chargeCount: 0};
  }

  private saveAccount(account: StoreAccount): Promise<void> {
    return this.accountStorage.save(JSON.stringify(account));
  }
}
