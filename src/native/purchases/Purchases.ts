export const PRODUCT_IDS = [
  'com.goodstead.app.premium.monthly',
  'com.goodstead.app.premium.yearly',
] as const;

export type Store = 'app_store' | 'google_play';

export interface Plan {
  productId: string;
  /** The billed price as the store formats it, such as "£9.99". */
  displayPrice: string;
  /** The same price in major currency units, for comparing plans. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  period: 'month' | 'year';
}

export interface Purchase {
  store: Store;
  productId: string;
  /** What the server verifies: the App Store's signed transaction, or Play's purchase token. */
  receipt: string;
  /** What `finishPurchase` finishes: the App Store's transaction id, or Play's purchase token. */
  transactionId: string;
}

export type BuyResult =
  | {outcome: 'purchased'; purchase: Purchase}
  | {outcome: 'cancelled'}
  | {outcome: 'pending'}
  | {outcome: 'failed'; error: Error};

/** The store's billing. Only the server's verification of a receipt grants access. */
export interface Purchases {
  /** Rejects when the store is unavailable. Plans come in the order of `PRODUCT_IDS`. */
  getPlans(): Promise<Plan[]>;
  /** Never rejects. The store records `userId`, a UUID, and the server matches it. */
  buy(productId: string, userId: string): Promise<BuyResult>;
  /** Refreshes from the store, which may ask the user to sign in, then acts as `getEntitlement`. */
  restore(): Promise<Purchase | null>;
  /** Returns the store account's current subscription without any prompt. */
  getEntitlement(): Promise<Purchase | null>;
  /** Returns paid purchases that `finishPurchase` has not finished yet. */
  getUnfinishedPurchases(): Promise<Purchase[]>;
  /** Call this only after the server has recorded the purchase. It can be repeated. */
  finishPurchase(purchase: Purchase): Promise<void>;
  /**
   * Reports purchases that complete outside `buy`, such as an approved pending payment.
   * Returns the function that removes the listener.
   */
  addPurchaseListener(listener: (purchase: Purchase) => void): () => void;
}
