import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativePlan = {
  productId: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
  /** An ISO 8601 duration, such as P1M. */
  billingPeriod: string;
};

export type NativePurchase = {
  productId: string;
  receipt: string;
  transactionId: string;
};

export type NativeBuyResult = {
  outcome: 'purchased' | 'cancelled' | 'pending';
  purchase?: NativePurchase;
};

/** The codegen specification of StoreKitPurchases.swift and PurchasesModule.kt. */
export interface Spec extends TurboModule {
  getPlans(productIds: ReadonlyArray<string>): Promise<NativePlan[]>;
  buy(productId: string, userId: string): Promise<NativeBuyResult>;
  refreshPurchases(): Promise<void>;
  getActivePurchases(): Promise<NativePurchase[]>;
  getUnfinishedPurchases(): Promise<NativePurchase[]>;
  finishPurchase(transactionId: string): Promise<void>;
  readonly onPurchase: CodegenTypes.EventEmitter<NativePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePurchases');
