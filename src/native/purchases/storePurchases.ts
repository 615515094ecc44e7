import {Platform} from 'react-native';
import NativePurchases, {type NativePurchase} from './NativePurchases';
import {
  PRODUCT_IDS,
  type BuyResult,
  type Plan,
  type Purchase,
  type Purchases,
} from './Purchases';

const PLAN_PERIODS: Record<string, Plan['period'] | undefined> = {
  P1M: 'month',
  P1Y: 'year',
};

function convertPurchase(purchase: NativePurchase): Purchase {
  return {
    ...purchase,
    store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  };
}

export const storePurchases: Purchases = {
  async getPlans(): Promise<Plan[]> {
    const nativePlans = await NativePurchases.getPlans(PRODUCT_IDS);
    // The stores answer in any order and omit products that are not on sale.
    const plans = PRODUCT_IDS.flatMap(id =>
      nativePlans.filter(({productId}) => productId === id),
    ).flatMap(({billingPeriod, ...plan}) => {
      const period = PLAN_PERIODS[billingPeriod];
      return period ? [{...plan, period}] : [];
    });
    if (plans.length === 0) {
      throw new Error(
        `The store has no monthly or yearly plan for ${PRODUCT_IDS.join(', ')}`,
      );
    }
    return plans;
  },

  async buy(productId: string, userId: string): Promise<BuyResult> {
    try {
      const {outcome, purchase} = await NativePurchases.buy(productId, userId);
      if (purchase) {
        return {outcome: 'purchased', purchase: convertPurchase(purchase)};
      }
      return {outcome: outcome === 'pending' ? 'pending' : 'cancelled'};
    } catch (error) {
      return {outcome: 'failed', error: error as Error};
    }
  },

  async restore(): Promise<Purchase | null> {
    await NativePurchases.refreshPurchases();
    return this.getEntitlement();
  },

  async getEntitlement(): Promise<Purchase | null> {
    const [purchase] = await NativePurchases.getActivePurchases();
    return purchase ? convertPurchase(purchase) : null;
  },

  async getUnfinishedPurchases(): Promise<Purchase[]> {
    return (await NativePurchases.getUnfinishedPurchases()).map(
      convertPurchase,
    );
  },

  finishPurchase({transactionId}: Purchase): Promise<void> {
    return NativePurchases.finishPurchase(transactionId);
  },

  addPurchaseListener(listener: (purchase: Purchase) => void): () => void {
    const subscription = NativePurchases.onPurchase(purchase =>
      listener(convertPurchase(purchase)),
    );
    return () => subscription.remove();
  },
};
